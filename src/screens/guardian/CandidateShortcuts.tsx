import Bookmark from 'lucide-react-native/icons/bookmark';
import Compass from 'lucide-react-native/icons/compass';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LinkedCandidate } from '../../api/schema.generated';
import { spacing } from '../../constants/theme';
import type { SearchScreenParams } from '../../navigation/types';
import ShortcutButton, { type Shortcut } from './ShortcutButton';

type Props = {
  candidate: LinkedCandidate;
  onOpen: (destination: SearchScreenParams) => void;
};

export default function CandidateShortcuts({ candidate, onOpen }: Props) {
  const { t } = useTranslation();
  const shortcuts: (Shortcut & { destination: SearchScreenParams })[] = [
    {
      label: t('common.tabs.discover'),
      icon: Compass,
      destination: { screen: 'Tabs', params: { screen: 'Discover' } },
    },
    {
      label: t('common.tabs.shortlist'),
      icon: Bookmark,
      destination: { screen: 'Tabs', params: { screen: 'Shortlist' } },
    },
    {
      label: t('common.tabs.interests'),
      icon: Mail,
      destination: { screen: 'Tabs', params: { screen: 'Interests' } },
      badgeCount: candidate.pendingInterestCount,
    },
    {
      label: t('common.tabs.chats'),
      icon: MessageCircle,
      destination: { screen: 'Tabs', params: { screen: 'Chats' } },
      isLocked: !candidate.guardianChatAccess,
    },
    {
      label: t('guardian.home.editProfile'),
      icon: Pencil,
      destination: { screen: 'EditProfile' },
    },
  ];

  return (
    <View style={styles.row}>
      {shortcuts.map(({ destination, ...shortcut }) => (
        <ShortcutButton
          key={shortcut.label}
          {...shortcut}
          candidateName={candidate.displayName}
          onPress={() => onOpen(destination)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
  },
});
