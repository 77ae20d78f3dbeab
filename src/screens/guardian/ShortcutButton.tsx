import type { LucideIcon } from 'lucide-react-native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import CountBadge from '../../components/CountBadge';
import IconCircle from '../../components/IconCircle';
import Touchable from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatLabelWithCount } from '../../utils/counts';

export type Shortcut = {
  label: string;
  icon: LucideIcon;
  badgeCount?: number;
  isLocked?: boolean;
};

type Props = Shortcut & { candidateName: string; onPress: () => void };

export default function ShortcutButton({
  label,
  icon,
  badgeCount = 0,
  isLocked = false,
  candidateName,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const fullLabel = isLocked
    ? t('guardian.home.lockedChatsLabel', { name: candidateName })
    : t('guardian.home.shortcutLabel', { label, name: candidateName });

  return (
    <Touchable
      aria-label={formatLabelWithCount(fullLabel, badgeCount)}
      onPress={onPress}
      style={[styles.tile, isLargeText && styles.wideTile]}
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
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    minWidth: '18%',
    paddingHorizontal: 2,
    paddingVertical: 13,
  },
  wideTile: {
    minWidth: '33%',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
  },
  badge: { position: 'absolute', top: -5, end: -7 },
});
