import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import AppText from './AppText';
import CountBadge from './CountBadge';
import Icon from './Icon';
import { rowStyles } from './rowStyles';
import Touchable from './Touchable';
import UserText from './UserText';

type Props = {
  icon?: LucideIcon;
  label: string;
  value?: string;
  badgeCount?: number;
  isDestructive?: boolean;
  onPress?: () => void;
};

export default function SettingsRow({
  icon,
  label,
  value,
  badgeCount = 0,
  isDestructive = false,
  onPress,
}: Props) {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && !isLargeText && (
        <Icon
          icon={icon}
          size={20}
          color={isDestructive ? 'primary' : 'textBody'}
        />
      )}
      <View style={styles.text}>
        <AppText
          variant="label"
          weight="medium"
          color={isDestructive ? 'primary' : 'textPrimary'}
          style={styles.shrinkable}
        >
          {label}
        </AppText>
        {value ? (
          <UserText color="textMuted" style={styles.shrinkable}>
            {value}
          </UserText>
        ) : null}
      </View>
      <CountBadge count={badgeCount} />
      {onPress && <Icon icon={ChevronRight} color="borderControl" />}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={rowStyles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  shrinkable: { maxWidth: '100%' },
});
