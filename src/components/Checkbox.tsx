import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET_SIZE, spacing } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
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
  const isLargeText = useIsLargeText();

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.row, isLargeText && styles.topAlignedRow]}
    >
      <View style={isLargeText && styles.firstLine}>
        <SelectionIndicator type="checkbox" isSelected={isChecked} />
      </View>
      <View style={styles.text}>
        <AppText variant="label" weight={description ? 'semiBold' : 'regular'}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="secondary" color="textMuted">
            {description}
          </AppText>
        ) : null}
        <FieldError message={error} />
      </View>
    </Touchable>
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
  // Centered beside text that is taller than the screen, the box would be out of view.
  topAlignedRow: { alignItems: 'flex-start' },
  firstLine: { paddingTop: spacing.md },
  text: { flex: 1, gap: 2 },
});
