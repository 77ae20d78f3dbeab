import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { colors, radii, tones, type Tone } from '../constants/theme';
import Icon from './Icon';

const ICON_SIZE_RATIO = 0.47;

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
        size={Math.round(size * ICON_SIZE_RATIO)}
        color={foreground}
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
