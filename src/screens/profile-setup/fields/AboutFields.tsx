import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import MultiSelect from '../../../components/MultiSelect';
import SectionHeading from '../../../components/SectionHeading';
import { spacing } from '../../../constants/theme';
import { fieldLimits } from '../stepSchemas';
import FieldRow from './FieldRow';
import ProfileField from './ProfileField';
import ProfileTextField from './ProfileTextField';
import { useCountryOptions } from './useCountryOptions';

export default function AboutFields() {
  const { t } = useTranslation();
  const countryOptions = useCountryOptions();

  return (
    <>
      <ProfileTextField
        name="about"
        multiline
        maxCodePoints={fieldLimits.about.maxLength}
        hint={t('profileSetup.hints.about')}
      />
      <SectionHeading
        title={t('profileSetup.lookingFor')}
        style={styles.heading}
      />
      <FieldRow minFieldWidth={110}>
        <ProfileTextField name="prefAgeMin" inputMode="numeric" />
        <ProfileTextField name="prefAgeMax" inputMode="numeric" />
      </FieldRow>
      <ProfileField name="prefCountries">
        {({ value, ...inputProps }) => (
          <MultiSelect
            {...inputProps}
            options={countryOptions}
            values={value ?? []}
            maxCount={fieldLimits.prefCountries.maxItems}
            placeholder={t('profileSetup.anyCountry')}
            hint={t('profileSetup.hints.preferences')}
          />
        )}
      </ProfileField>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm, marginBottom: -spacing.xs },
});
