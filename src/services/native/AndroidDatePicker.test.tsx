import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import '../../i18n/i18n';
import AndroidDatePicker from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function createPicker(props) {
  return (
    <AndroidDatePicker
      title="Date of birth"
      value={null}
      maximumDate="2027-01-08"
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
      {...props}
    />
  );
}

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('opens on the year list without a value', () => {
  render(createPicker());

  expect(getDialogOptions().startOnYearSelection).toBe(true);
});

test('opens on the current value', () => {
  render(createPicker({ value: '2000-03-01' }));

  expect(getDialogOptions().value).toEqual(new Date(2000, 2, 1, 12));
});

test('allows a date before 1970', () => {
  render(createPicker());

  expect(getDialogOptions().minimumDate.getFullYear()).toBe(1900);
});

test('passes the calendar date to the latest onConfirm', () => {
  const onConfirm = jest.fn();
  render(createPicker());
  screen.rerender(createPicker({ onConfirm }));

  getDialogOptions().onValueChange({}, new Date(2000, 2, 1, 12));

  expect(onConfirm).toHaveBeenCalledWith('2000-03-01');
});

test.each(['onDismiss', 'onError'])(
  "the dialog's %s calls onCancel",
  callbackName => {
    const onCancel = jest.fn();
    render(createPicker({ onCancel }));

    getDialogOptions()[callbackName]();

    expect(onCancel).toHaveBeenCalledTimes(1);
  },
);

test('does not reopen the dialog when the parent renders again', () => {
  render(createPicker());

  screen.rerender(createPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('dismisses the dialog on unmount', () => {
  render(createPicker());

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
