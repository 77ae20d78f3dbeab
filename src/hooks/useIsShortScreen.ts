import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** On a short screen, ornaments are omitted so that the form stays above the keyboard. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
