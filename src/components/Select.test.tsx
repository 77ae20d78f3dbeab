import {
  fireEvent,
  render,
  screen,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import '../i18n/i18n';
import { getCountryOptions } from '../utils/countries';
import Select from './Select';

async function searchCountries(query, onChange = jest.fn()) {
  render(
    <Select
      label="Country"
      options={getCountryOptions('en')}
      value={null}
      onChange={onChange}
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Country' }));
  fireEvent.changeText(await screen.findByLabelText('Search'), query);
}

test('choosing a search result reports its value and closes the sheet', async () => {
  const onChange = jest.fn();
  await searchCountries('uae', onChange);

  fireEvent.press(screen.getByRole('radio', { name: 'United Arab Emirates' }));

  await waitForElementToBeRemoved(() => screen.queryByLabelText('Search'));
  expect(onChange).toHaveBeenCalledWith('AE');
});

test('a search without results shows a message', async () => {
  await searchCountries('zzz');

  expect(screen.getByText(/Nothing matches/)).toBeOnTheScreen();
});
