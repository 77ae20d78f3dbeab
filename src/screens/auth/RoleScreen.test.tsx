import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../test-support/renderScreen';
import RoleScreen from './RoleScreen';

test.each([
  [/seeking marriage/, 'Consent', { role: 'candidate' }],
  [/parent or guardian/, 'Consent', { role: 'guardian' }],
  ['Settings', 'Settings', undefined],
])('button %s opens %s', async (name, screenName, params) => {
  const { onNavigate } = await renderScreen(RoleScreen);

  await userEvent.press(screen.getByRole('button', { name }));

  expect(onNavigate).toHaveBeenCalledWith(screenName, params);
});
