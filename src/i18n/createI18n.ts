import { createInstance, type i18n } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { isolateText } from '../utils/textDirection';
import type { Language } from './languages';
import ar from './locales/ar';
import en from './locales/en';
import ur from './locales/ur';

export function createI18n(language: Language): i18n {
  const instance = createInstance();

  instance.use(initReactI18next).init({
    resources: {
      ar: { translation: ar },
      en: { translation: en },
      ur: { translation: ur },
    },
    lng: language,
    fallbackLng: 'en',
    // The resources are bundled, so initialization completes before the first render.
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });

  // Usage: "About {{name, isolate}}", for every value that a member typed.
  instance.services.formatter?.add('isolate', (value: string, lng) =>
    isolateText(value, instance.dir(lng)),
  );

  return instance;
}
