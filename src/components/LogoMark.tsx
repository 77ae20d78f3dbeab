import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { colors } from '../constants/theme';

const DOOR_PATH =
  'M38 83V47.86C38 37.36 43.4 30.82 50 25.51C56.6 30.82 62 37.36 62 47.86V83Z';
const BACK_ARCH_PATH =
  'M38 83V47.86C38 29.84 53.9 23.48 64.5 15C75.1 23.48 91 29.84 91 47.86V83Z';
const FRONT_ARCH_PATH =
  'M9 83V47.86C9 29.84 24.9 23.48 35.5 15C46.1 23.48 62 29.84 62 47.86V83Z';

const palettes = {
  brand: {
    door: colors.goldLogo,
    back: colors.primaryDark,
    front: colors.primary,
  },
  onPrimary: {
    door: colors.goldLogo,
    back: colors.onPrimary,
    front: colors.onPrimary,
  },
  skeleton: {
    door: colors.skeleton,
    back: colors.skeletonStrong,
    front: colors.skeletonStrong,
  },
};

type Props = { size: number; variant?: keyof typeof palettes };

export default function LogoMark({ size, variant = 'brand' }: Props) {
  const palette = palettes[variant];

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={DOOR_PATH} fill={palette.door} />
        <G fill="none" strokeWidth={6} strokeLinejoin="round">
          <Path d={BACK_ARCH_PATH} stroke={palette.back} />
          <Path d={FRONT_ARCH_PATH} stroke={palette.front} />
        </G>
      </Svg>
    </View>
  );
}
