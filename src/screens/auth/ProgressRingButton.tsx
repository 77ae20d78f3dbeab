import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import IconCircle from '../../components/IconCircle';
import Touchable from '../../components/Touchable';
import { ANIMATION_DURATION_MS, colors } from '../../constants/theme';

const RING_SIZE = 76;
const STROKE_WIDTH = 3;
const RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const circleProps = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type Props = {
  label: string;
  /** The filled fraction of the ring, from 0 to 1. */
  progress: number;
  onPress: () => void;
};

export default function ProgressRingButton({
  label,
  progress,
  onPress,
}: Props) {
  const arcProps = useAnimatedProps(
    () => ({
      strokeDashoffset: withTiming(CIRCUMFERENCE * (1 - progress), {
        duration: ANIMATION_DURATION_MS,
      }),
    }),
    [progress],
  );

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <View aria-hidden style={styles.ring}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...circleProps} stroke={colors.trackOnPrimary} />
          <AnimatedCircle
            {...circleProps}
            animatedProps={arcProps}
            stroke={colors.goldOnPrimary}
            strokeDasharray={CIRCUMFERENCE}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <IconCircle icon={ArrowRight} tone="surface" size={58} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: RING_SIZE,
    height: RING_SIZE,
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
