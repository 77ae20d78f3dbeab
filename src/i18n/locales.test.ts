import openApiDocument from '../../server/openapi.json';
import './intlPolyfills';
import ar from './locales/ar';
import en from './locales/en';
import ur from './locales/ur';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const GENDER_SUFFIX_PATTERN = /_(female|male)$/;
const PLACEHOLDER_PATTERN = /\{\{[^}]+\}\}|<\w+>/g;

function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${key}`, value]]
      : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getBaseKey(key) {
  return key
    .replace(PLURAL_SUFFIX_PATTERN, '')
    .replace(GENDER_SUFFIX_PATTERN, '');
}

/** A plural form may omit the number itself, as the Arabic dual does. */
function listPlaceholders(text) {
  const placeholders = new Set(text.match(PLACEHOLDER_PATTERN));
  placeholders.delete('{{count}}');
  return [...placeholders].sort().join(' ');
}

/** The English error messages are the server's own. */
const sourceTexts = [
  ...flattenTexts(en),
  ...Object.entries(
    openApiDocument.components.schemas.ErrorCode['x-message-templates'],
  ).map(([code, template]) => [
    `serverErrors.${code}`,
    template.replace(/\{\w+\}/g, '{$&}'),
  ]),
];
const sourceTextByBaseKey = new Map(
  sourceTexts.map(([key, text]) => [getBaseKey(key), text]),
);
const pluralBaseKeys = new Set(
  sourceTexts
    .filter(([key]) => key.endsWith('_one'))
    .map(([key]) => getBaseKey(key)),
);

describe.each([
  ['en', sourceTexts],
  ['ar', flattenTexts(ar)],
  ['ur', flattenTexts(ur)],
])('locale %s', (language, texts) => {
  const keys = texts.map(([key]) => key);
  const singularKeys = new Set(
    keys.map(key => key.replace(PLURAL_SUFFIX_PATTERN, '')),
  );

  test('has every source key', () => {
    // A text without a gender suffix serves both genders.
    const missingKeys = sourceTexts
      .map(([key]) => key.replace(PLURAL_SUFFIX_PATTERN, ''))
      .filter(
        key => !singularKeys.has(key) && !singularKeys.has(getBaseKey(key)),
      );

    expect(missingKeys).toEqual([]);
  });

  test('has no key that the source lacks', () => {
    expect(
      keys.filter(key => !sourceTextByBaseKey.has(getBaseKey(key))),
    ).toEqual([]);
  });

  test('has every plural form', () => {
    const { pluralCategories } = new Intl.PluralRules(
      language,
    ).resolvedOptions();

    const missingKeys = [...singularKeys]
      .filter(key => pluralBaseKeys.has(getBaseKey(key)))
      .flatMap(key => pluralCategories.map(category => `${key}_${category}`))
      .filter(key => !keys.includes(key));

    expect(missingKeys).toEqual([]);
  });

  test('has the placeholders of the source', () => {
    const mismatchedTexts = texts.filter(
      ([key, text]) =>
        listPlaceholders(text) !==
        listPlaceholders(sourceTextByBaseKey.get(getBaseKey(key)) ?? ''),
    );

    expect(mismatchedTexts).toEqual([]);
  });
});
