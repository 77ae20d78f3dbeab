import { Image, type ImageProps } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const ASPECT_RATIO = 720 / 768;
const MAX_WINDOW_HEIGHT_RATIO = 0.33;

type Props = { source: ImageProps['source']; maxHeight?: number };

/** A decorative arch illustration that shrinks on short screens. */
export default function Illustration({ source, maxHeight = 280 }: Props) {
  const height = Math.min(
    maxHeight,
    useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO,
  );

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
