import { useWindowDimensions } from 'react-native';
import { COMPACT_MAX_FONT_SCALE } from '../constants/theme';

/** With large text, rows stack, decorative icons are omitted and footers scroll with the content. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > COMPACT_MAX_FONT_SCALE;
}
