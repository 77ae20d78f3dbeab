import { StyleSheet, View } from 'react-native';
import { colors, COMPACT_MAX_FONT_SCALE } from '../constants/theme';
import { formatLabelWithCount } from '../utils/counts';
import AppText from './AppText';
import { chipStyles } from './chipStyles';
import CountBadge from './CountBadge';
import Touchable from './Touchable';

type Props = {
  label: string;
  count?: number;
  isSelected: boolean;
  onPress: () => void;
};

export default function TabChip({
  label,
  count = 0,
  isSelected,
  onPress,
}: Props) {
  return (
    <Touchable
      role="tab"
      aria-label={formatLabelWithCount(label, count)}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[chipStyles.target, styles.target]}
    >
      <View
        style={[chipStyles.chip, styles.chip, isSelected && styles.selected]}
      >
        <AppText
          weight="semiBold"
          color={isSelected ? 'onPrimary' : 'textBody'}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={chipStyles.label}
        >
          {label}
        </AppText>
        <CountBadge count={count} tone={isSelected ? 'surface' : 'neutral'} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1 },
  chip: { gap: 5, minHeight: 40, paddingHorizontal: 7 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
