import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { maritalHistoryValues, sectValues } from '../../api/schema.generated';
import Button from '../../components/Button';
import MultiSelect from '../../components/MultiSelect';
import { useActor } from '../../hooks/useActor';
import { useLanguage } from '../../hooks/useLanguage';
import type { DiscoverFilters } from '../../store/discoverFiltersSlice';
import { getCountryOptions } from '../../utils/countries';
import { getMaritalHistoryLabel, getSectLabel } from '../../utils/optionLabels';
import { createAgeRange } from './ageRange';
import AgeRangeField from './AgeRangeField';
import ChipsField from './ChipsField';

type Props = {
  filters: DiscoverFilters;
  onChange(changes: Partial<DiscoverFilters>): void;
};

export default function FilterFields({ filters, onChange }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isGuardian, otherMemberGender, profile } = useActor();
  const countryOptions = useMemo(() => getCountryOptions(language), [language]);

  function copyPreferences() {
    onChange({
      ...createAgeRange(profile.prefAgeMin, profile.prefAgeMax),
      country: profile.prefCountries,
    });
  }

  return (
    <>
      <Button
        label={
          isGuardian
            ? t('discover.filters.useCandidatePreferences', {
                name: profile.displayName,
              })
            : t('discover.filters.usePreferences')
        }
        icon={Sparkles}
        variant="outline"
        size="compact"
        onPress={copyPreferences}
      />
      <AgeRangeField range={filters} onChange={onChange} />
      <MultiSelect
        label={t('discover.filters.countries')}
        placeholder={t('discover.filters.anyCountry')}
        options={countryOptions}
        values={filters.country}
        onChange={country => onChange({ country })}
      />
      <ChipsField
        label={t('discover.filters.sect')}
        options={sectValues}
        values={filters.sect}
        getOptionLabel={value => getSectLabel(value, otherMemberGender)}
        onChange={sect => onChange({ sect })}
      />
      <ChipsField
        label={t('discover.filters.maritalHistory')}
        options={maritalHistoryValues}
        values={filters.maritalHistory}
        getOptionLabel={value =>
          getMaritalHistoryLabel(value, otherMemberGender)
        }
        onChange={maritalHistory => onChange({ maritalHistory })}
      />
    </>
  );
}
