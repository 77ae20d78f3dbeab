import AsyncStorage from '@react-native-async-storage/async-storage';
import { findBestLanguageTag } from 'react-native-localize';
import { createFakeServices } from '../../test-support/fakeServices';
import i18n from './i18n';
import { changeLanguage, restoreLanguage } from './languagePreference';

let layoutDirection;

beforeEach(async () => {
  await AsyncStorage.clear();
  ({ layoutDirection } = createFakeServices());
});

test.each([
  [{ languageTag: 'ur' }, 'ur'],
  [undefined, 'en'],
])('the device match %j selects %s', async (deviceMatch, expectedLanguage) => {
  findBestLanguageTag.mockReturnValue(deviceMatch);

  await restoreLanguage(layoutDirection);

  expect(i18n.language).toBe(expectedLanguage);
});

test('a chosen language overrides the device language', async () => {
  findBestLanguageTag.mockReturnValue({ languageTag: 'ur' });
  await changeLanguage('ar', layoutDirection);

  await restoreLanguage(layoutDirection);

  expect(i18n.language).toBe('ar');
});

test('a change of direction restarts the app', async () => {
  await changeLanguage('ar', layoutDirection);

  expect(layoutDirection.restartWithDirection).toHaveBeenCalledWith('rtl');
});

test('the same direction does not restart the app', async () => {
  await changeLanguage('en', layoutDirection);

  expect(layoutDirection.restartWithDirection).not.toHaveBeenCalled();
});
