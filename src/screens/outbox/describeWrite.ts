import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Flag from 'lucide-react-native/icons/flag';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import UsersRound from 'lucide-react-native/icons/users-round';
import type offline from '../../i18n/locales/en/offline.json';
import type { Write } from '../../store/outbox/outboxSlice';

type WriteDescription = {
  icon: LucideIcon;
  titleKey: keyof typeof offline.writes;
  typedText?: string;
};

export function describeWrite({ type, args }: Write): WriteDescription {
  switch (type) {
    case 'answerPhotoRequest':
      return { icon: Images, titleKey: 'photoRequest' };
    case 'editProfile':
      return { icon: Pencil, titleKey: 'profile' };
    case 'resolveInterest':
      return { icon: Mail, titleKey: args.action };
    case 'revokeGuardianLink':
      return { icon: UsersRound, titleKey: 'guardianLink' };
    case 'sendInterest':
      return { icon: Mail, titleKey: 'interest', typedText: args.note };
    case 'sendMessage':
      return { icon: MessageCircle, titleKey: 'message', typedText: args.body };
    case 'setBlocked':
      return { icon: Ban, titleKey: args.isBlocked ? 'block' : 'unblock' };
    case 'setShortlisted':
      return { icon: Bookmark, titleKey: 'shortlist' };
    case 'submitReport':
      return { icon: Flag, titleKey: 'report', typedText: args.text };
    case 'updatePrivacy':
      return { icon: Lock, titleKey: 'privacy' };
  }
}
