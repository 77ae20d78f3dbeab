export const LANGUAGES = ['en', 'ar', 'ur'] as const;

export type Language = (typeof LANGUAGES)[number];

export type LayoutDirection = 'ltr' | 'rtl';

/** Each language's own name for itself, which is the same in every locale. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ar: 'العربية',
  ur: 'اردو',
};
