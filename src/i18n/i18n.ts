import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { isolateText } from '../utils/textDirection';
import en from './locales/en';

const i18n = i18next.createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { translation: en } },
  lng: 'en',
  fallbackLng: 'en',
  // The resources are bundled, so initialization completes before the first render.
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

// Usage: "About {{name, isolate}}", for every value that a member typed.
i18n.services.formatter?.add('isolate', (value: string, language) =>
  isolateText(value, i18n.dir(language)),
);

export default i18n;
