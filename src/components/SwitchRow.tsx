import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { ANIMATION_DURATION_MS, colors, radii } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useIsRtl } from '../hooks/useIsRtl';
import IconCircle from './IconCircle';
import { rowStyles } from './rowStyles';
import RowText from './RowText';
import Touchable from './Touchable';

const THUMB_TRAVEL = 20;

type Props = {
  icon?: LucideIcon;
  title: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is one switch, for a large target and a single screen reader stop. */
export default function SwitchRow({
  icon,
  title,
  description,
  value,
  onChange,
}: Props) {
  const isLargeText = useIsLargeText();
  const checkedOffset = useIsRtl() ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const offset = value ? checkedOffset : 0;
  const thumbStyle = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: withTiming(offset, { duration: ANIMATION_DURATION_MS }) },
      ],
    }),
    [offset],
  );

  return (
    <Touchable
      role="switch"
      aria-label={title}
      accessibilityHint={description}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={rowStyles.row}
    >
      {icon && !isLargeText && <IconCircle icon={icon} />}
      <RowText title={title} description={description} />
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.borderControl,
  },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
