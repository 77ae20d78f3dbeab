import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { colors } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import IconCircle from './IconCircle';
import { rowStyles } from './rowStyles';
import RowText from './RowText';
import SelectionIndicator from './SelectionIndicator';
import Touchable from './Touchable';

type Props = {
  icon?: LucideIcon;
  title: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
};

export default function RadioRow({
  icon,
  title,
  description,
  isSelected,
  onPress,
}: Props) {
  const isLargeText = useIsLargeText();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[rowStyles.row, isSelected && styles.selected]}
    >
      {icon && !isLargeText && (
        <IconCircle icon={icon} tone={isSelected ? 'surface' : 'neutral'} />
      )}
      <RowText
        title={title}
        description={description}
        titleColor={isSelected ? 'primary' : 'textPrimary'}
      />
      <SelectionIndicator type="radio" isSelected={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  selected: { backgroundColor: colors.primaryTint },
});
