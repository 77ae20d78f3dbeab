import type { LucideIcon } from 'lucide-react-native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import CountBadge from '../../components/CountBadge';
import IconCircle from '../../components/IconCircle';
import RowText from '../../components/RowText';
import Touchable from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';

export type Shortcut = {
  label: string;
  icon: LucideIcon;
  badgeCount?: number;
  isLocked?: boolean;
};

type Props = Shortcut & { candidateName: string; onPress: () => void };

/** A tile, or a full-width row with large text. */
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

  return (
    <Touchable
      aria-label={
        isLocked
          ? t('guardian.home.lockedChatsLabel', { name: candidateName })
          : t('guardian.home.shortcutLabel', { label, name: candidateName })
      }
      onPress={onPress}
      style={isLargeText ? styles.row : styles.tile}
    >
      <View>
        <IconCircle
          icon={isLocked ? LockKeyhole : icon}
          tone={isLocked ? 'neutral' : 'primary'}
        />
        <CountBadge count={badgeCount} hasOutline style={styles.badge} />
      </View>
      {isLargeText ? (
        <RowText title={label} />
      ) : (
        <AppText variant="tab" weight="medium" color="textBody" isCentered>
          {label}
        </AppText>
      )}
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
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    width: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  badge: { position: 'absolute', top: -5, end: -7 },
});
