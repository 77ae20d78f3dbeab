import './intlPolyfills';
import { createI18n } from './createI18n';

export default createI18n('en');
