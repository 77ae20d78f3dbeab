import { buildOwnProfile } from '../../../test-support/factories/members';
import { valueTagValues } from '../../api/schema.generated';
import { VALUE_TAG_GROUPS } from './fields/valueTagGroups';
import { createFormValues } from './profileForm';
import { getStepSchema } from './stepSchemas';

function parseStep(step, overrides) {
  const values = { ...createFormValues(buildOwnProfile()), ...overrides };
  return getStepSchema(step, values).safeParse(values);
}

test.each([
  ['basics', 'displayName', '  Md.   Rahman ', 'Md. Rahman'],
  ['basics', 'displayName', 'گل\u200cناز', 'گل\u200cناز'],
  ['about', 'about', '🌙'.repeat(1000), '🌙'.repeat(1000)],
  ['about', 'about', null, ''],
  ['about', 'prefAgeMin', '٢٥', 25],
  ['faith', 'beard', 'full', undefined],
])('%s normalizes %s (case %#)', (step, fieldName, value, expectedValue) => {
  const { data } = parseStep(step, { [fieldName]: value });

  expect(data[fieldName]).toEqual(expectedValue);
});

test.each([
  ['basics', 'displayName', '   ', 'Enter a name.'],
  ['basics', 'displayName', 'M', 'Use at least 2 characters.'],
  ['basics', 'displayName', 'M'.repeat(41), 'Use at most 40 characters.'],
  ['faith', 'hijab', null, 'Choose one.'],
  ['faith', 'values', ['modesty'], 'Choose 3 to 10 values.'],
  ['career', 'education', null, 'Enter a level of education.'],
  ['about', 'about', 'a'.repeat(1001), 'Use at most 1000 characters.'],
  ['about', 'prefAgeMin', '', 'Enter an age from 18 to 99.'],
  ['about', 'prefAgeMin', '25.5', 'Enter an age from 18 to 99.'],
  ['about', 'prefAgeMax', 'thirty', 'Enter an age from 18 to 99.'],
  ['about', 'prefAgeMax', '20', 'This cannot be below the youngest age.'],
])('%s rejects %s (case %#)', (step, fieldName, value, message) => {
  const { error } = parseStep(step, { [fieldName]: value });

  expect(error.issues[0]).toMatchObject({ path: [fieldName], message });
});

test('each value tag is in exactly one group', () => {
  const groupedTags = VALUE_TAG_GROUPS.flatMap(group => group.tags);

  expect(groupedTags.sort()).toEqual([...valueTagValues].sort());
});
