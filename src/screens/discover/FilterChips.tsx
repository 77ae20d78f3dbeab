import { ScrollView, StyleSheet } from 'react-native';
import RemovableChip from '../../components/RemovableChip';
import { spacing } from '../../constants/theme';
import { useActiveFilters } from './useActiveFilters';

export default function FilterChips() {
  const activeFilters = useActiveFilters();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {activeFilters.map(({ label, onRemove }) => (
        <RemovableChip key={label} label={label} onPress={onRemove} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.lg },
});
