import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { colors, iconSizes, radii } from '../constants/theme';
import Icon from './Icon';

type Props = { type: 'radio' | 'checkbox'; isSelected: boolean };

/** The circle or box of a choice; its parent control has the role and state. */
export default function SelectionIndicator({ type, isSelected }: Props) {
  if (type === 'radio') {
    return (
      <View
        style={[
          styles.indicator,
          styles.radio,
          isSelected && styles.selectedRadio,
        ]}
      >
        {isSelected && <View style={styles.dot} />}
      </View>
    );
  }

  return (
    <View style={[styles.indicator, isSelected && styles.selectedCheckbox]}>
      {isSelected && (
        <Icon
          icon={Check}
          size={iconSizes.sm}
          color="onPrimary"
          strokeWidth={3}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 20,
    height: 20,
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.borderControl,
    backgroundColor: colors.surface,
  },
  radio: { borderRadius: radii.pill },
  selectedRadio: { borderWidth: 2, borderColor: colors.primary },
  selectedCheckbox: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
