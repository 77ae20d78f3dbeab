import { useTranslation } from 'react-i18next';
import { genderValues } from '../../../api/schema.generated';
import RadioGroup from '../../../components/RadioGroup';
import Select from '../../../components/Select';
import { useActorQuery } from '../../../hooks/useActor';
import { useMe } from '../../../hooks/useMe';
import BirthDateField from './BirthDateField';
import ProfileField from './ProfileField';
import ProfileTextField from './ProfileTextField';
import { useCountryOptions } from './useCountryOptions';

export default function BasicsFields() {
  const { t } = useTranslation();
  const countryOptions = useCountryOptions();
  const isGenderLocked = Boolean(
    useMe(useActorQuery()).profile?.firstVerifiedAt,
  );

  return (
    <>
      <ProfileTextField
        name="displayName"
        hint={t('profileSetup.hints.displayName')}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
      />
      <ProfileField name="gender">
        {inputProps => (
          <RadioGroup
            {...inputProps}
            options={genderValues.map(value => ({
              value,
              label: t(`options.gender.${value}`),
            }))}
            hint={
              isGenderLocked ? t('profileSetup.hints.genderLocked') : undefined
            }
            isDisabled={isGenderLocked}
          />
        )}
      </ProfileField>
      <BirthDateField />
      <ProfileField name="country">
        {inputProps => <Select {...inputProps} options={countryOptions} />}
      </ProfileField>
      <ProfileTextField
        name="city"
        autoCapitalize="words"
        textContentType="addressCity"
      />
    </>
  );
}
