import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

/** Returns the outline of a pointed arch that lies `inset` inside a `width` by `height` box. */
function createArchPath(width: number, height: number, inset: number): string {
  const span = width - 2 * inset;
  const getPoint = (x: number, y: number) =>
    `${inset + x * span} ${inset + y * span}`;
  return [
    `M${inset} ${height - inset}`,
    `L${getPoint(0, 0.62)}`,
    `C${getPoint(0, 0.28)} ${getPoint(0.3, 0.16)} ${getPoint(0.5, 0)}`,
    `C${getPoint(0.7, 0.16)} ${getPoint(1, 0.28)} ${getPoint(1, 0.62)}`,
    `V${height - inset}Z`,
  ].join('');
}

type Props = {
  width: number;
  height: number;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  style?: StyleProp<ViewStyle>;
};

export default function Arch({
  width,
  height,
  fill = 'none',
  stroke,
  strokeWidth = 1,
  style,
}: Props) {
  return (
    <View aria-hidden style={style}>
      <Svg width={width} height={height}>
        <Path
          d={createArchPath(width, height, strokeWidth / 2)}
          fill={fill}
          stroke={stroke}
          strokeWidth={strokeWidth}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
