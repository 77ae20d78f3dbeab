import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Defs,
  LinearGradient,
  Path,
  Pattern,
  Rect,
  Stop,
} from 'react-native-svg';
import {
  colors as themeColors,
  primaryGradient,
  type Gradient,
} from '../constants/theme';

const TILE_SIZE = 48;
const OUTER_STAR =
  'M24 0L31 7H41V17L48 24L41 31V41H31L24 48L17 41H7V31L0 24L7 17V7H17Z';
const INNER_STAR =
  'M24 14L27 17H31V21L34 24L31 27V31H27L24 34L21 31H17V27L14 24L17 21V17H21Z';
const CORNER_LINES = 'M0 0L7 7M48 0L41 7M48 48L41 41M0 48L7 41';

type Props = { colors?: Gradient };

/** Fills its parent with a gradient under the eight-point star lattice. */
export default function LatticeBackground({ colors = primaryGradient }: Props) {
  const gradientId = useId();
  const patternId = useId();

  return (
    <View aria-hidden style={styles.background}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors[0]} />
            <Stop offset="1" stopColor={colors[1]} />
          </LinearGradient>
          <Pattern
            id={patternId}
            width={TILE_SIZE}
            height={TILE_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Path
              d={OUTER_STAR + INNER_STAR + CORNER_LINES}
              fill="none"
              stroke={themeColors.onPrimary}
              strokeOpacity={0.09}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
