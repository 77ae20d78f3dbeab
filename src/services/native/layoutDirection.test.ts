import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { layoutDirection } from './layoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

const DIRECTIONS = [
  { direction: 'rtl', isRTL: true },
  { direction: 'ltr', isRTL: false },
];

test.each(DIRECTIONS)(
  'returns $direction when isRTL is $isRTL',
  ({ direction, isRTL }) => {
    jest.replaceProperty(I18nManager, 'isRTL', isRTL);

    expect(layoutDirection.getDirection()).toBe(direction);
  },
);

test.each(DIRECTIONS)(
  'stores $direction before it reloads the app',
  async ({ direction, isRTL }) => {
    const calls = [];
    jest
      .spyOn(I18nManager, 'allowRTL')
      .mockImplementation(value => calls.push(['allowRTL', value]));
    jest
      .spyOn(I18nManager, 'forceRTL')
      .mockImplementation(value => calls.push(['forceRTL', value]));
    reloadAppAsync.mockImplementation(async () => calls.push(['reload']));

    await layoutDirection.restartWithDirection(direction);

    expect(calls).toEqual([
      ['allowRTL', isRTL],
      ['forceRTL', isRTL],
      ['reload'],
    ]);
  },
);
