import { Image, type ImageProps } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const ASPECT_RATIO = 720 / 768;
/** The approximate height of the system bars, header and tab bar. */
const RESERVED_HEIGHT = 270;

type Props = { source: ImageProps['source']; maxHeight?: number };

/** A decorative arch illustration that shrinks on short screens and with large text. */
export default function Illustration({ source, maxHeight = 280 }: Props) {
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const availableHeight = Math.max(windowHeight - RESERVED_HEIGHT, 0);
  const height = Math.min(maxHeight, availableHeight / 2 / fontScale);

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
