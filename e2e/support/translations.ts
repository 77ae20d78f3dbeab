import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { createI18n } from '../../src/i18n/createI18n';

/** Returns the app's `t` function for `language`. */
export function createTranslator(language) {
  const directory = join(__dirname, '../../src/i18n/locales', language);
  const entries = readdirSync(directory).map(fileName => [
    basename(fileName, '.json'),
    JSON.parse(readFileSync(join(directory, fileName), 'utf8')),
  ]);
  const translation = Object.fromEntries(entries);
  return createI18n({ [language]: { translation } }, language).t;
}
