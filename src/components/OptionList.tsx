import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  DISABLED_OPACITY,
  radii,
  spacing,
} from '../constants/theme';
import { searchOptions, type SelectOption } from '../utils/searchOptions';
import AppText from './AppText';
import SelectionIndicator from './SelectionIndicator';
import TextField from './TextField';
import Touchable from './Touchable';
import UserText from './UserText';

export const MIN_SEARCHABLE_OPTION_COUNT = 13;

export type OptionListProps<Value extends string> = {
  options: readonly SelectOption<Value>[];
  selectedValues: readonly Value[];
  isMultiple?: boolean;
  maxCount?: number;
  onSelect: (value: Value) => void;
};

export default function OptionList<Value extends string>({
  options,
  selectedValues,
  isMultiple = false,
  maxCount = Infinity,
  onSelect,
}: OptionListProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // A long list starts with the selection that it opened with, so rows do not move when toggled.
  const [pinnedValues] = useState(selectedValues);
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  const orderedOptions = isSearchable
    ? [
        ...options.filter(option => pinnedValues.includes(option.value)),
        ...options.filter(option => !pinnedValues.includes(option.value)),
      ]
    : options;

  function renderOption({ item: option }: { item: SelectOption<Value> }) {
    const isSelected = selectedValues.includes(option.value);
    const isDisabled = !isSelected && selectedValues.length >= maxCount;
    const role = isMultiple ? 'checkbox' : 'radio';
    return (
      <Touchable
        role={role}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onSelect(option.value)}
        style={[
          styles.option,
          isSelected && styles.selected,
          isDisabled && styles.disabled,
        ]}
      >
        <SelectionIndicator type={role} isSelected={isSelected} />
        <View style={styles.label}>
          <UserText
            variant="bodyLarge"
            weight={isSelected ? 'semiBold' : 'regular'}
            color={isSelected ? 'primary' : 'textPrimary'}
          >
            {option.label}
          </UserText>
        </View>
        {option.detail ? (
          <AppText
            language="en"
            color="textMuted"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {option.detail}
          </AppText>
        ) : null}
      </Touchable>
    );
  }

  return (
    <>
      {isSearchable && (
        <TextField
          label={t('common.search')}
          isLabelHidden
          icon={Search}
          placeholder={t('common.search')}
          autoCorrect={false}
          autoCapitalize="none"
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      <FlatList
        data={searchOptions(orderedOptions, query)}
        keyExtractor={option => option.value}
        renderItem={renderOption}
        initialNumToRender={MIN_SEARCHABLE_OPTION_COUNT}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <AppText color="textMuted" isCentered style={styles.empty}>
            {t('common.noSearchResults')}
          </AppText>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.xl, marginBottom: spacing.sm },
  list: { paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    marginBottom: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.primaryTint },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flex: 1, alignItems: 'flex-start' },
  empty: { paddingVertical: spacing.xxl },
});
