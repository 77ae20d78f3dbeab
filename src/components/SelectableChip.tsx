import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { colors, DISABLED_OPACITY, iconSizes } from '../constants/theme';
import AppText from './AppText';
import { chipStyles } from './chipStyles';
import Icon from './Icon';
import Touchable from './Touchable';

type Props = {
  label: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

export default function SelectableChip({
  label,
  isSelected,
  isDisabled = false,
  onPress,
}: Props) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[chipStyles.target, isDisabled && styles.disabled]}
    >
      <View
        style={[chipStyles.chip, styles.chip, isSelected && styles.selected]}
      >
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
          style={chipStyles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { gap: 6, minHeight: 37, paddingHorizontal: 14 },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
