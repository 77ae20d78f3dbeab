import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LogOut from 'lucide-react-native/icons/log-out';
import Send from 'lucide-react-native/icons/send';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { colors, iconSizes, type ColorName } from '../constants/theme';
import { useIsRtl } from '../hooks/useIsRtl';

const directionalIcons = new Set([
  ArrowLeft,
  ArrowRight,
  ChevronLeft,
  ChevronRight,
  LogOut,
  Send,
  SendHorizontal,
  Undo2,
]);

type Props = {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
  isFilled?: boolean;
};

/** A decorative icon; directional ones are mirrored in RTL. */
export default function Icon({
  icon: Glyph,
  size = iconSizes.md,
  color = 'textPrimary',
  strokeWidth = 2,
  isFilled = false,
}: Props) {
  const isMirrored = useIsRtl() && directionalIcons.has(Glyph);

  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
