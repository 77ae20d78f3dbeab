import { fireEvent, render, screen } from '@testing-library/react-native';
import '../i18n/i18n';
import Button from './Button';

test.each([
  [{}, 1],
  [{ isBusy: true }, 0],
  [{ isDisabled: true }, 0],
])('with %j a press calls onPress %i times', (props, expectedCallCount) => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...props} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});
