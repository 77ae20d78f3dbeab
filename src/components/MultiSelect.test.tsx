import { fireEvent, render, screen } from '@testing-library/react-native';
import '../i18n/i18n';
import MultiSelect from './MultiSelect';

const options = [
  { value: 'sunni', label: 'Sunni' },
  { value: 'shia', label: 'Shia' },
];

function openMultiSelect(props) {
  render(
    <MultiSelect
      label="Sect"
      options={options}
      values={['sunni']}
      {...props}
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Sect, Sunni' }));
}

test.each([
  ['Shia', ['sunni', 'shia']],
  ['Sunni', []],
])('pressing %s changes the values to %j', async (name, expectedValues) => {
  const onChange = jest.fn();
  openMultiSelect({ onChange });

  fireEvent.press(await screen.findByRole('checkbox', { name }));

  expect(onChange).toHaveBeenCalledWith(expectedValues);
});

test('only selected options stay enabled at maxCount', async () => {
  openMultiSelect({ maxCount: 1 });

  expect(await screen.findByRole('checkbox', { name: 'Shia' })).toBeDisabled();
  expect(screen.getByRole('checkbox', { name: 'Sunni' })).toBeEnabled();
});
