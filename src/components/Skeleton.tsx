import type { PropsWithChildren } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { colors, radii, type ColorName } from '../constants/theme';

const pulseAnimation = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: '900ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;

type Props = PropsWithChildren<{
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}>;

export default function Skeleton({
  width,
  height,
  radius = radii.pill,
  color = 'skeleton',
  style,
  children,
}: Props) {
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      aria-hidden
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors[color] },
        !isMotionReduced && pulseAnimation,
        style,
      ]}
    >
      {children}
    </Animated.View>
  );
}
