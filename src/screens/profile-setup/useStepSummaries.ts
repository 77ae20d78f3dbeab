import { useTranslation } from 'react-i18next';
import type { OwnProfile } from '../../api/schema.generated';
import type { ProfileStep } from '../../constants/profileSteps';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useLanguage } from '../../hooks/useLanguage';
import { getCountryName } from '../../utils/countries';
import { getMaritalHistoryLabel, getSectLabel } from '../../utils/optionLabels';

export function useStepSummaries(
  profile: OwnProfile,
): Record<ProfileStep, string> {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate } = useDateFormat();
  const { gender, maritalHistory, sect } = profile;
  const countryNames = profile.prefCountries
    .map(code => getCountryName(code, language))
    .join(t('common.listSeparator'));

  return {
    basics: t('profileSetup.steps.basics.summary', {
      name: profile.displayName,
      birthDate: formatDate(profile.dob),
      city: profile.city,
      country: getCountryName(profile.country, language),
    }),
    faith: t('profileSetup.steps.faith.summary', {
      sect: sect && getSectLabel(sect, gender),
      maritalHistory:
        maritalHistory && getMaritalHistoryLabel(maritalHistory, gender),
      valueCount: profile.values.length,
    }),
    career: t('profileSetup.steps.career.summary', {
      education: profile.education ?? '',
      occupation: profile.occupation ?? '',
    }),
    about: t('profileSetup.steps.about.summary', {
      minimum: profile.prefAgeMin,
      maximum: profile.prefAgeMax,
      countries: countryNames || t('profileSetup.anyCountry'),
    }),
  };
}
