import { normalizeSearchText } from './text';

export type SelectOption<Value extends string = string> = {
  value: Value;
  label: string;
  /** Secondary text at the end of the option's row, such as a calling code. */
  detail?: string;
  searchTerms?: readonly string[];
};

/** Returns the exact matches of `query`, then the prefix matches, then the substring matches. */
export function searchOptions<Option extends SelectOption>(
  options: readonly Option[],
  query: string,
): readonly Option[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') {
    return options;
  }
  const exactMatches: Option[] = [];
  const prefixMatches: Option[] = [];
  const substringMatches: Option[] = [];
  for (const option of options) {
    const terms = [option.label, ...(option.searchTerms ?? [])].map(
      normalizeSearchText,
    );
    if (terms.includes(normalizedQuery)) {
      exactMatches.push(option);
    } else if (terms.some(term => term.startsWith(normalizedQuery))) {
      prefixMatches.push(option);
    } else if (terms.some(term => term.includes(normalizedQuery))) {
      substringMatches.push(option);
    }
  }
  return [...exactMatches, ...prefixMatches, ...substringMatches];
}
