import { BlurView } from '@react-native-community/blur';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import type { BlurViewProps } from '../types';

export default function NativeBlurView({ style }: BlurViewProps) {
  return (
    <View style={[styles.container, style]}>
      <BlurView
        // The light types add a white tint, which fails contrast under white text.
        blurType="dark"
        blurAmount={16}
        reducedTransparencyFallbackColor={colors.coverScrim}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
});
