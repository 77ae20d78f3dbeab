import { Image, type ImageProps } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useIsShortScreen } from '../hooks/useIsShortScreen';

const ASPECT_RATIO = 720 / 768;
/** The approximate height of the system bars, header and tab bar. */
const RESERVED_HEIGHT = 270;

type Props = { source: ImageProps['source']; maxHeight?: number };

/** A decorative arch illustration that shrinks on a short screen or with large text, and is omitted with both. */
export default function Illustration({ source, maxHeight = 280 }: Props) {
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isShortScreen = useIsShortScreen();
  const availableHeight = Math.max(windowHeight - RESERVED_HEIGHT, 0);
  const height = Math.min(maxHeight, availableHeight / 2 / fontScale);

  if (isLargeText && isShortScreen) {
    return null;
  }

  return (
    <View aria-hidden style={styles.container}>
      <Image
        source={source}
        contentFit="contain"
        style={{ width: height * ASPECT_RATIO, height }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center' },
});
