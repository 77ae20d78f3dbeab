import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import FormField from '../../components/FormField';
import Tag from '../../components/Tag';
import {
  createAgeRange,
  MAX_SLIDER_AGE,
  MIN_SLIDER_AGE,
  type AgeRange,
} from './ageRange';
import RangeSlider from './RangeSlider';

type Props = { range: AgeRange; onChange(range: AgeRange): void };

export default function AgeRangeField({ range, onChange }: Props) {
  const { t } = useTranslation();
  const minAge = range.minAge ?? MIN_SLIDER_AGE;
  const maxAge = range.maxAge ?? MAX_SLIDER_AGE;

  function formatAge(age: number): string {
    return age === MAX_SLIDER_AGE
      ? t('discover.filters.ageAndOver', { age })
      : String(age);
  }

  const rangeLabel =
    minAge === maxAge
      ? formatAge(minAge)
      : t('profileDetail.ageRange', { minAge, maxAge: formatAge(maxAge) });

  return (
    <FormField
      label={t('discover.filters.age')}
      trailing={<Tag label={rangeLabel} />}
      style={styles.field}
    >
      <RangeSlider
        minimum={MIN_SLIDER_AGE}
        maximum={MAX_SLIDER_AGE}
        bounds={{ lower: minAge, upper: maxAge }}
        labels={{
          lower: t('discover.filters.minAge'),
          upper: t('discover.filters.maxAge'),
        }}
        formatValue={formatAge}
        onChange={({ lower, upper }) => onChange(createAgeRange(lower, upper))}
      />
    </FormField>
  );
}

const styles = StyleSheet.create({
  field: { gap: 0 },
});
