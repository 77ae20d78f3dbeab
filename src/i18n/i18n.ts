import './intlPolyfills';
import { createI18n } from './createI18n';
import en from './locales/en';

export default createI18n({ en: { translation: en } }, 'en');
