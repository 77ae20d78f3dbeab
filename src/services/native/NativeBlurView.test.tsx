import { render, screen, userEvent } from '@testing-library/react-native';
import Touchable from '../../components/Touchable';
import NativeBlurView from './NativeBlurView';

jest.mock('@react-native-community/blur', () => ({
  BlurView: jest.requireActual(
    '@react-native-community/blur/src/components/BlurView.android',
  ).default,
}));

test("a child receives presses over Android's BlurView", async () => {
  const onPress = jest.fn();
  render(
    <NativeBlurView>
      <Touchable aria-label="Request photos" onPress={onPress} />
    </NativeBlurView>,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Request photos' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});
