import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ValueTag } from '../../../api/schema.generated';
import FormField from '../../../components/FormField';
import RichText from '../../../components/RichText';
import SectionHeading from '../../../components/SectionHeading';
import SelectableChip from '../../../components/SelectableChip';
import { spacing } from '../../../constants/theme';
import { toggleItem } from '../../../utils/arrays';
import { showSuccessToast } from '../../../utils/toast';
import { fieldLimits } from '../stepSchemas';
import { VALUE_TAG_GROUPS } from './valueTagGroups';

type Props = {
  label: string;
  error?: string;
  selectedTags: ValueTag[];
  onChange(tags: ValueTag[]): void;
};

export default function ValueTagPicker({
  label,
  error,
  selectedTags,
  onChange,
}: Props) {
  const { t } = useTranslation();
  const { minItems, maxItems } = fieldLimits.values;
  const isAtLimit = selectedTags.length >= maxItems;

  function toggleTag(tag: ValueTag) {
    const newTags = toggleItem(selectedTags, tag);
    onChange(newTags);
    // The counter has usually scrolled out of view when the other tags become disabled.
    if (newTags.length === maxItems) {
      showSuccessToast(
        t('common.selectedOfMaximum', { current: maxItems, maximum: maxItems }),
      );
    }
  }

  return (
    <View style={styles.picker}>
      {/* The error precedes the tags, which are taller than the screen. */}
      <FormField
        label={label}
        error={error}
        hint={t('profileSetup.hints.values', { minItems, maxItems })}
        trailing={
          <RichText
            i18nKey="profileSetup.valueCount"
            values={{ current: selectedTags.length, maximum: maxItems }}
            variant="secondary"
            color="textMuted"
          />
        }
        style={styles.label}
      />
      {VALUE_TAG_GROUPS.map(({ name, tags }) => (
        <View key={name} style={styles.group}>
          <SectionHeading title={t(`profileSetup.valueGroups.${name}`)} />
          <View style={styles.tags}>
            {tags.map(tag => (
              <SelectableChip
                key={tag}
                label={t(`options.valueTag.${tag}`)}
                isSelected={selectedTags.includes(tag)}
                isDisabled={isAtLimit && !selectedTags.includes(tag)}
                onPress={() => toggleTag(tag)}
              />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  label: { gap: 2 },
  group: { gap: spacing.xs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
