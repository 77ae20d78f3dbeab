import { fireEvent, render, screen } from '@testing-library/react-native';
import '../i18n/i18n';
import ImageViewer from './ImageViewer';

const images = ['first', 'second', 'third'].map(name => ({
  source: { uri: `https://example.com/${name}` },
  cachePolicy: 'none',
}));

test('the next button shows the following image', () => {
  render(<ImageViewer images={images} initialIndex={1} />);

  fireEvent.press(screen.getByRole('button', { name: 'Next photo' }));

  expect(screen.getByText('Photo 3 of 3')).toBeOnTheScreen();
});

test('the last remaining image is shown when the current one is removed', () => {
  render(<ImageViewer images={images} initialIndex={2} />);

  screen.rerender(<ImageViewer images={images.slice(0, 2)} initialIndex={2} />);

  expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
});
