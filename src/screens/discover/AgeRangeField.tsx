import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import FormField from '../../components/FormField';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  MIN_TOUCH_TARGET_SIZE,
  radii,
  spacing,
} from '../../constants/theme';
import {
  createAgeRange,
  MAX_SLIDER_AGE,
  MIN_SLIDER_AGE,
  type AgeRange,
} from './ageRange';

type AgeSliderProps = {
  label: string;
  age: number;
  onChange(age: number): void;
};

function AgeSlider({ label, age, onChange }: AgeSliderProps) {
  const { t } = useTranslation();
  const ageText =
    age === MAX_SLIDER_AGE
      ? t('discover.filters.ageAndOver', { age })
      : String(age);

  return (
    <View style={styles.row}>
      <AppText
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        aria-hidden
        color="textMuted"
        style={styles.label}
      >
        {label}
      </AppText>
      <Slider
        accessibilityLabel={label}
        aria-valuemin={MIN_SLIDER_AGE}
        aria-valuemax={MAX_SLIDER_AGE}
        aria-valuenow={age}
        accessibilityValue={{ text: ageText }}
        minimumValue={MIN_SLIDER_AGE}
        maximumValue={MAX_SLIDER_AGE}
        step={1}
        value={age}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.primaryTintBorder}
        thumbTintColor={colors.primary}
        onValueChange={onChange}
        style={styles.slider}
      />
      <View aria-hidden style={styles.value}>
        <AppText
          variant="label"
          color="primary"
          isCentered
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {ageText}
        </AppText>
      </View>
    </View>
  );
}

type Props = { range: AgeRange; onChange(range: AgeRange): void };

/** Moving one bound past the other moves both, so the range is never empty. */
export default function AgeRangeField({ range, onChange }: Props) {
  const { t } = useTranslation();
  const minAge = range.minAge ?? MIN_SLIDER_AGE;
  const maxAge = range.maxAge ?? MAX_SLIDER_AGE;

  return (
    <FormField label={t('discover.filters.age')} style={styles.field}>
      <AgeSlider
        label={t('discover.filters.minAge')}
        age={minAge}
        onChange={age => onChange(createAgeRange(age, Math.max(age, maxAge)))}
      />
      <AgeSlider
        label={t('discover.filters.maxAge')}
        age={maxAge}
        onChange={age => onChange(createAgeRange(Math.min(age, minAge), age))}
      />
    </FormField>
  );
}

const styles = StyleSheet.create({
  field: { gap: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { minWidth: 62 },
  slider: { flex: 1, height: MIN_TOUCH_TARGET_SIZE },
  value: {
    minWidth: 44,
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.primaryTint,
  },
});
