import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import '../i18n/i18n';
import Sheet from './Sheet';

test('Android back calls onClose', async () => {
  const onClose = jest.fn();
  render(<Sheet isOpen title="Filters" onClose={onClose} />);

  fireEvent(await screen.findByText('Filters'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a sheet reopened during its closing animation shows again', async () => {
  const props = { title: 'Filters', onClose: jest.fn(), onClosed: jest.fn() };
  render(<Sheet isOpen {...props} />);

  screen.rerender(<Sheet isOpen={false} {...props} />);
  screen.rerender(<Sheet isOpen {...props} />);

  await waitFor(() => expect(props.onClosed).toHaveBeenCalled());
  expect(await screen.findByText('Filters')).toBeOnTheScreen();
});
