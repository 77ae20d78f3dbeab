import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  COMPACT_MAX_FONT_SCALE,
  HEADER_HEIGHT,
  spacing,
} from '../constants/theme';
import { textVariants, typefaces } from '../constants/typography';
import { useLanguage } from '../hooks/useLanguage';
import AppText from './AppText';

type Props = {
  title?: string;
  /** Replaces the title. */
  leading?: ReactNode;
  trailing?: ReactNode;
};

export default function TabHeader({ title, leading, trailing }: Props) {
  const { overhang } = typefaces[useLanguage()];

  return (
    <View style={styles.header}>
      <View style={styles.leading}>
        {leading ?? (
          <AppText
            role="heading"
            variant="title"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={{ paddingTop: textVariants.title.fontSize * overhang }}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: HEADER_HEIGHT,
    paddingStart: spacing.lg,
    paddingEnd: 13,
  },
  leading: { flex: 1, alignItems: 'flex-start' },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
