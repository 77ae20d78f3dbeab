import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useActor } from '../../hooks/useActor';
import { useLanguage } from '../../hooks/useLanguage';
import type { DiscoverFilters } from '../../store/discoverFiltersSlice';
import { toggleItem } from '../../utils/arrays';
import { getCountryName } from '../../utils/countries';
import { getMaritalHistoryLabel, getSectLabel } from '../../utils/optionLabels';
import { useDiscoverFilters } from './useDiscoverFilters';

type ActiveFilter = { label: string; onRemove(): void };

/** Returns one entry for the age range, and one for each value of the other applied filters. */
export function useActiveFilters(): ActiveFilter[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const { otherMemberGender } = useActor();
  const { filters, applyFilters } = useDiscoverFilters();
  const { country, sect, maritalHistory } = filters;
  const ageLabel = getAgeLabel(filters, t);

  function createEntry(label: string, changes: Partial<DiscoverFilters>) {
    return { label, onRemove: () => applyFilters({ ...filters, ...changes }) };
  }

  return [
    ...(ageLabel
      ? [createEntry(ageLabel, { minAge: null, maxAge: null })]
      : []),
    ...country.map(value =>
      createEntry(getCountryName(value, language), {
        country: toggleItem(country, value),
      }),
    ),
    ...sect.map(value =>
      createEntry(getSectLabel(value, otherMemberGender), {
        sect: toggleItem(sect, value),
      }),
    ),
    ...maritalHistory.map(value =>
      createEntry(getMaritalHistoryLabel(value, otherMemberGender), {
        maritalHistory: toggleItem(maritalHistory, value),
      }),
    ),
  ];
}

function getAgeLabel(
  { minAge, maxAge }: DiscoverFilters,
  t: TFunction,
): string | null {
  if (minAge === null) {
    return maxAge === null ? null : t('discover.filters.ageUpTo', { maxAge });
  }
  if (maxAge === null) {
    return t('discover.filters.ageFrom', { minAge });
  }
  return minAge === maxAge
    ? t('discover.filters.ageExact', { age: minAge })
    : t('discover.filters.ageRange', { minAge, maxAge });
}
