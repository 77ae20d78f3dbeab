import { useId } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../constants/theme';

const STOP_OPACITIES = [0, 0.22, 0.6, 0.8, 0.9];

type Props = { style: StyleProp<ViewStyle> };

/** Darkens toward its bottom edge, so that white text is legible on any photo. */
export default function CoverScrim({ style }: Props) {
  const gradientId = useId();

  return (
    <View aria-hidden style={[styles.scrim, style]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {STOP_OPACITIES.map((opacity, index) => (
              <Stop
                key={opacity}
                offset={index / (STOP_OPACITIES.length - 1)}
                stopColor={colors.coverScrim}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', pointerEvents: 'none' },
});
