import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { CachedImage } from './MemberPhoto';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

type Props = {
  image: CachedImage;
  label: string;
  /** Called after a horizontal swipe on the unzoomed image. */
  onSwipe: (isLeftward: boolean) => void;
};

export default function ZoomableImage({ image, label, onSwipe }: Props) {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function clampOffsets(targetScale: number) {
    'worklet';
    const maxOffsetX = (frame.width * (targetScale - 1)) / 2;
    const maxOffsetY = (frame.height * (targetScale - 1)) / 2;
    offsetX.set(withTiming(clamp(offsetX.get(), -maxOffsetX, maxOffsetX)));
    offsetY.set(withTiming(clamp(offsetY.get(), -maxOffsetY, maxOffsetY)));
  }

  const pinch = Gesture.Pinch()
    .onChange(event =>
      scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE)),
    )
    .onEnd(() => clampOffsets(scale.get()));

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(event => {
      offsetX.set(offsetX.get() + event.changeX);
      if (scale.get() > 1) {
        offsetY.set(offsetY.get() + event.changeY);
      }
    })
    .onEnd(event => {
      if (
        scale.get() === 1 &&
        Math.abs(event.translationX) > MIN_SWIPE_DISTANCE
      ) {
        scheduleOnRN(onSwipe, event.translationX < 0);
      }
      clampOffsets(scale.get());
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_DISTANCE / 2)
    .onEnd(() => {
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(targetScale));
      clampOffsets(targetScale);
    });

  const zoomStyle = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: offsetX.get() },
        { translateY: offsetY.get() },
        { scale: scale.get() },
      ],
    }),
    [offsetX, offsetY, scale],
  );

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        onLayout={event => setFrame(event.nativeEvent.layout)}
        style={styles.frame}
      >
        <Animated.View style={[styles.image, zoomStyle]}>
          <Image
            {...image}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  image: { flex: 1, pointerEvents: 'none' },
});
