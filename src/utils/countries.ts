import arabicNames from 'i18n-iso-countries/langs/ar.json';
import englishNames from 'i18n-iso-countries/langs/en.json';
import urduNames from 'i18n-iso-countries/langs/ur.json';
import { LANGUAGES, type Language } from '../i18n/languages';
import type { SelectOption } from './searchOptions';

const isoNames: Record<Language, Record<string, string | string[]>> = {
  en: englishNames.countries,
  ar: arabicNames.countries,
  ur: urduNames.countries,
};

/** Common names of the countries whose first ISO 3166 name is the formal one. */
const commonNames: Record<Language, Record<string, string>> = {
  en: {
    BN: 'Brunei',
    CN: 'China',
    FM: 'Micronesia',
    GM: 'Gambia',
    IR: 'Iran',
    LA: 'Laos',
    MD: 'Moldova',
    MK: 'North Macedonia',
    PS: 'Palestine',
    RU: 'Russia',
    SY: 'Syria',
    TW: 'Taiwan',
    TZ: 'Tanzania',
    US: 'United States',
    VA: 'Vatican City',
    VG: 'British Virgin Islands',
    VI: 'US Virgin Islands',
  },
  ar: { AE: 'الإمارات' },
  ur: { US: 'امریکہ' },
};

const searchAliases: Record<string, string[]> = {
  GB: ['England', 'Scotland', 'Wales', 'Northern Ireland', 'بريطانيا'],
  SA: ['KSA', 'المملكة العربية السعودية'],
  US: ['America', 'أمريكا'],
};

function getCountryNames(code: string, language: Language): string[] {
  return [
    commonNames[language][code] ?? [],
    isoNames[language][code] ?? [],
  ].flat();
}

/** Returns the common name of the ISO 3166 alpha-2 `code`, or `code` itself if it is unassigned. */
export function getCountryName(code: string, language: Language): string {
  return getCountryNames(code, language)[0] ?? code;
}

/** Returns every country in the alphabetical order of `language`, searchable in all languages. */
export function getCountryOptions(language: Language): SelectOption[] {
  const collator = new Intl.Collator(language);
  return Object.keys(isoNames[language])
    .map(code => ({
      value: code,
      label: getCountryName(code, language),
      searchTerms: [
        code,
        ...LANGUAGES.flatMap(termLanguage =>
          getCountryNames(code, termLanguage),
        ),
        ...(searchAliases[code] ?? []),
      ],
    }))
    .sort((first, second) => collator.compare(first.label, second.label));
}
