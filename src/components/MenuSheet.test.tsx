import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import '../i18n/i18n';
import MenuSheet from './MenuSheet';

function ReportMenu({ onReport }) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <MenuSheet
      isOpen={isOpen}
      items={[{ icon: Flag, label: 'Report', onPress: onReport }]}
      onClose={() => setIsOpen(false)}
    />
  );
}

test('the chosen action runs once, after the sheet has unmounted', async () => {
  const onReport = jest.fn(() => screen.queryByText('Report'));
  render(<ReportMenu onReport={onReport} />);
  const reportButton = await screen.findByRole('button', { name: 'Report' });

  fireEvent.press(reportButton);
  fireEvent.press(reportButton);

  await waitFor(() => expect(onReport).toHaveBeenCalledTimes(1));
  expect(onReport).toHaveReturnedWith(null);
});
