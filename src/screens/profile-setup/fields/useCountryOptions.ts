import { useMemo } from 'react';
import { useLanguage } from '../../../hooks/useLanguage';
import { getCountryOptions } from '../../../utils/countries';
import type { SelectOption } from '../../../utils/searchOptions';

export function useCountryOptions(): SelectOption[] {
  const language = useLanguage();
  return useMemo(() => getCountryOptions(language), [language]);
}
