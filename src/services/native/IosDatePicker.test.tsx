import {
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import '../../i18n/i18n';
import IosDatePicker from './IosDatePicker';

function renderPicker(value) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <IosDatePicker
      title="Date of birth"
      value={value}
      maximumDate="2027-01-08"
      {...callbacks}
    />,
  );
  return callbacks;
}

async function selectDate(date) {
  fireEvent(await screen.findByLabelText('Date of birth'), 'change', {
    nativeEvent: { timestamp: date.getTime() },
  });
}

test('Done is disabled until a date is selected', async () => {
  renderPicker(null);

  expect(await screen.findByRole('button', { name: 'Done' })).toBeDisabled();
});

test('opens on the current value', async () => {
  renderPicker('2000-03-01');

  expect(await screen.findByLabelText('Date of birth')).toHaveProp(
    'date',
    new Date(2000, 2, 1, 12).getTime(),
  );
});

test('Done confirms the selected calendar date', async () => {
  const { onConfirm } = renderPicker(null);
  await selectDate(new Date(2000, 2, 1, 12));

  await userEvent.press(screen.getByRole('button', { name: 'Done' }));

  await waitFor(() => expect(onConfirm).toHaveBeenCalledWith('2000-03-01'));
});

test('Close discards the selection', async () => {
  const { onConfirm, onCancel } = renderPicker(null);
  await selectDate(new Date(2000, 2, 1, 12));

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  await waitFor(() => expect(onCancel).toHaveBeenCalledTimes(1));
  expect(onConfirm).not.toHaveBeenCalled();
});
