import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Compass from 'lucide-react-native/icons/compass';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LinkedCandidate } from '../../api/schema.generated';
import AppText from '../../components/AppText';
import CountBadge from '../../components/CountBadge';
import IconCircle from '../../components/IconCircle';
import Touchable from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import type { SearchScreenParams } from '../../navigation/types';

type Shortcut = {
  label: string;
  icon: LucideIcon;
  destination: SearchScreenParams;
  badgeCount?: number;
  isLocked?: boolean;
};

type Props = {
  candidate: LinkedCandidate;
  onOpen: (destination: SearchScreenParams) => void;
};

export default function CandidateShortcuts({ candidate, onOpen }: Props) {
  const { t } = useTranslation();
  const name = candidate.displayName;
  const shortcuts: Shortcut[] = [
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
      {shortcuts.map(
        ({ label, icon, destination, badgeCount = 0, isLocked }) => (
          <Touchable
            key={label}
            aria-label={
              isLocked
                ? t('guardian.home.lockedChatsLabel', { name })
                : t('guardian.home.shortcutLabel', { label, name })
            }
            onPress={() => onOpen(destination)}
            style={styles.shortcut}
          >
            <View>
              <IconCircle
                icon={isLocked ? LockKeyhole : icon}
                tone={isLocked ? 'neutral' : 'primary'}
              />
              <CountBadge count={badgeCount} hasOutline style={styles.badge} />
            </View>
            <AppText variant="tab" weight="medium" color="textBody" isCentered>
              {label}
            </AppText>
          </Touchable>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
  },
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    minWidth: '18%',
    paddingHorizontal: 2,
    paddingVertical: 13,
  },
  badge: { position: 'absolute', top: -5, end: -7 },
});
