import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET_SIZE, spacing } from '../constants/theme';
import AppText from './AppText';
import FieldError from './FieldError';
import SelectionIndicator from './SelectionIndicator';
import Touchable from './Touchable';

type Props = {
  label: string;
  description?: string;
  error?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
};

export default function Checkbox({
  label,
  description,
  error,
  isChecked,
  onChange,
}: Props) {
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        style={styles.row}
      >
        <SelectionIndicator type="checkbox" isSelected={isChecked} />
        <View style={styles.text}>
          <AppText
            variant="label"
            weight={description ? 'semiBold' : 'regular'}
          >
            {label}
          </AppText>
          {description ? (
            <AppText variant="secondary" color="textMuted">
              {description}
            </AppText>
          ) : null}
        </View>
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_TARGET_SIZE,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
