import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Mask, Rect } from 'react-native-svg';
import type { DocumentType } from '../../api/verificationApi';
import { colors, radii } from '../../constants/theme';

/** `sizeRatio` is the largest share of the frame's width or height that the guide takes. */
const guideShapes = {
  idImage: { aspectRatio: 85.6 / 54, sizeRatio: 0.88 },
  selfie: { aspectRatio: 3 / 4, sizeRatio: 0.76 },
};

type Props = { type: DocumentType };

/** Dims the camera outside a card or an oval. */
export default function CameraGuide({ type }: Props) {
  const maskId = useId();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const { aspectRatio, sizeRatio } = guideShapes[type];
  const width = Math.min(frame.width, frame.height * aspectRatio) * sizeRatio;
  const height = width / aspectRatio;
  const guide = {
    x: (frame.width - width) / 2,
    y: (frame.height - height) / 2,
    width,
    height,
    rx: type === 'selfie' ? width / 2 : radii.section,
    ry: type === 'selfie' ? height / 2 : radii.section,
  };

  return (
    <View
      aria-hidden
      onLayout={event => setFrame(event.nativeEvent.layout)}
      style={styles.overlay}
    >
      <Svg width="100%" height="100%">
        <Mask id={maskId}>
          <Rect width="100%" height="100%" fill={colors.surface} />
          <Rect {...guide} fill={colors.backgroundMedia} />
        </Mask>
        <Rect
          width="100%"
          height="100%"
          fill={colors.backdrop}
          mask={`url(#${maskId})`}
        />
        <Rect
          {...guide}
          fill="none"
          stroke={colors.goldOnPrimary}
          strokeWidth={3}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
