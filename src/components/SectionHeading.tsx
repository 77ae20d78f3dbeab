import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { useIsRtl } from '../hooks/useIsRtl';
import AppText from './AppText';

type Props = { title: string; style?: StyleProp<TextStyle> };

export default function SectionHeading({ title, style }: Props) {
  // Letter spacing breaks the joins of Arabic script.
  const hasLetterSpacing = !useIsRtl();

  return (
    <AppText
      role="heading"
      variant="caption"
      weight="bold"
      color="textMuted"
      style={[styles.heading, hasLetterSpacing && styles.spaced, style]}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { textTransform: 'uppercase' },
  spaced: { letterSpacing: 0.6 },
});
