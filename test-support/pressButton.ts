import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the button `name` once it exists, and flushes the promises that its handler starts. */
export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
  });
}
