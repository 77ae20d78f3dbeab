import { screen } from '@testing-library/react-native';
import { pressAndroidBackAfter } from '../../../test-support/androidBack';
import { pressButton } from '../../../test-support/pressButton';
import { renderScreen } from '../../../test-support/renderScreen';
import WelcomeScreen from './WelcomeScreen';

test('exposes only the current page to screen readers', async () => {
  await renderScreen(WelcomeScreen);

  await pressButton('Next');

  expect(
    screen.getByRole('heading', { name: /Your photos/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: /verified/ })).toBeNull();
});

test('opens sign-in after the last page', async () => {
  const { onNavigate } = await renderScreen(WelcomeScreen);
  await pressButton('Next');
  await pressButton('Next');

  await pressButton('Get started');

  expect(onNavigate).toHaveBeenCalledWith('SignIn', undefined);
});

test('opens sign-in on Skip', async () => {
  const { onNavigate } = await renderScreen(WelcomeScreen);

  await pressButton('Skip');

  expect(onNavigate).toHaveBeenCalledWith('SignIn', undefined);
});

test('Android back returns to the previous page', async () => {
  await pressAndroidBackAfter(async () => {
    await renderScreen(WelcomeScreen);
    await pressButton('Next');
  });

  expect(screen.getByRole('heading', { name: /verified/ })).toBeOnTheScreen();
});
