import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme';
import { useServices } from '../services/ServicesContext';

export default function FrostedPanel({ children }: PropsWithChildren) {
  const { BlurView } = useServices();

  return (
    <View style={styles.panel}>
      <BlurView style={StyleSheet.absoluteFill} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { maxWidth: '100%', overflow: 'hidden', borderRadius: radii.section },
  content: {
    paddingHorizontal: 14,
    paddingVertical: 6,
    backgroundColor: colors.surfaceOnPrimary,
  },
});
