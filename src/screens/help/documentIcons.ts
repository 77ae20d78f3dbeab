import type { LucideIcon } from 'lucide-react-native';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Handshake from 'lucide-react-native/icons/handshake';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { DocumentSlug } from '../../api/schema.generated';

export const DOCUMENT_ICONS: Record<DocumentSlug, LucideIcon> = {
  help: LifeBuoy,
  'safety-advice': ShieldCheck,
  'community-rules': Handshake,
  'child-safety': HandHeart,
  privacy: Lock,
  terms: ScrollText,
  'delete-account': UserRoundX,
};
