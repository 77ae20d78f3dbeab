import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  iconSizes,
  MIN_TOUCH_TARGET_SIZE,
  radii,
  spacing,
} from '../constants/theme';
import { formatLabelWithCount } from '../utils/counts';
import AppText from './AppText';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Touchable from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  variant?: 'selectable' | 'removable' | 'tab';
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Shown by the tab variant. */
  count?: number;
  style?: StyleProp<ViewStyle>;
};

function SelectableChip({
  label,
  onPress,
  isSelected = false,
  isDisabled = false,
  style,
}: Props) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && styles.disabled, style]}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {isSelected && (
          <Icon
            icon={Check}
            size={iconSizes.sm}
            color="primary"
            strokeWidth={2.5}
          />
        )}
        <AppText
          variant="secondary"
          weight={isSelected ? 'semiBold' : 'medium'}
          color={isSelected ? 'primary' : 'textBody'}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

function RemovableChip({ label, onPress, style }: Props) {
  const { t } = useTranslation();

  return (
    <Touchable
      aria-label={t('common.removeItem', { label })}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, styles.removable]}>
        <AppText
          variant="secondary"
          weight="medium"
          color="primary"
          style={styles.label}
        >
          {label}
        </AppText>
        <Icon icon={X} size={iconSizes.sm} color="primary" strokeWidth={2.5} />
      </View>
    </Touchable>
  );
}

function TabChip({
  label,
  onPress,
  isSelected = false,
  count = 0,
  style,
}: Props) {
  return (
    <Touchable
      role="tab"
      aria-label={formatLabelWithCount(label, count)}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.target, styles.tabTarget, style]}
    >
      <View style={[styles.chip, styles.tab, isSelected && styles.selectedTab]}>
        <AppText
          weight="semiBold"
          color={isSelected ? 'onPrimary' : 'textBody'}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
        <CountBadge count={count} tone={isSelected ? 'surface' : 'neutral'} />
      </View>
    </Touchable>
  );
}

const chipsByVariant = {
  selectable: SelectableChip,
  removable: RemovableChip,
  tab: TabChip,
};

/** The touch target is taller than the chip, so wrapped rows need no row gap. */
export default function Chip({ variant = 'selectable', ...chipProps }: Props) {
  const VariantChip = chipsByVariant[variant];

  return <VariantChip {...chipProps} />;
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET_SIZE,
    paddingVertical: 2,
  },
  disabled: { opacity: 0.4 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 37,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.borderInput,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  removable: {
    gap: spacing.xs,
    minHeight: 30,
    paddingStart: spacing.md,
    paddingEnd: 9,
    borderColor: colors.primaryTintBorder,
    backgroundColor: colors.primaryTint,
  },
  tabTarget: { flexGrow: 1 },
  tab: { gap: 5, minHeight: 40, paddingHorizontal: 7 },
  selectedTab: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});
