import { fireEvent, render, screen } from '@testing-library/react-native';
import '../i18n/i18n';
import SwitchRow from './SwitchRow';

test.each([true, false])('a press inverts the value %s', value => {
  const onChange = jest.fn();
  render(
    <SwitchRow title="Lock my profile" value={value} onChange={onChange} />,
  );

  fireEvent.press(
    screen.getByRole('switch', { name: 'Lock my profile', checked: value }),
  );

  expect(onChange).toHaveBeenCalledWith(!value);
});
