import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { colors, iconSizes, radii, tones, type Tone } from '../constants/theme';
import Icon from './Icon';

const MIN_ICON_RATIO = 0.42;
const MAX_ICON_RATIO = 0.6;

/** The icon has the standard size unless the circle is too large or too small for it. */
function getIconSize(circleSize: number): number {
  return Math.round(
    Math.min(
      Math.max(iconSizes.md, circleSize * MIN_ICON_RATIO),
      circleSize * MAX_ICON_RATIO,
    ),
  );
}

type Props = { icon: LucideIcon; tone?: Tone; size?: number };

export default function IconCircle({
  icon,
  tone = 'primary',
  size = 38,
}: Props) {
  const { foreground, background } = tones[tone];

  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      <Icon
        icon={icon}
        size={getIconSize(size)}
        color={tone === 'neutral' ? 'textBody' : foreground}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
