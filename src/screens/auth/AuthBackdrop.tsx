import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';

export default function AuthBackdrop() {
  return (
    <>
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
    </>
  );
}

const styles = StyleSheet.create({
  circle: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.backgroundAuthOrnament,
  },
  topCircle: { top: -110, end: -150, width: 340 },
  bottomCircle: { bottom: -165, start: -200, width: 380 },
});
