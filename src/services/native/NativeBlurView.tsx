import { BlurView } from '@react-native-community/blur';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import type { BlurViewProps } from '../types';

export default function NativeBlurView({ children, style }: BlurViewProps) {
  // Android's BlurView disables pointer events, so children are its siblings.
  return (
    <View style={[styles.container, style]}>
      <BlurView
        // The light types add a white tint, which fails contrast under white text.
        blurType="dark"
        blurAmount={16}
        reducedTransparencyFallbackColor={colors.coverScrim}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
});
