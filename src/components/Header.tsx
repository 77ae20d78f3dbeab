import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  COMPACT_MAX_FONT_SCALE,
  HEADER_HEIGHT,
  MIN_TOUCH_TARGET_SIZE,
  spacing,
} from '../constants/theme';
import AppText from './AppText';
import BackButton from './BackButton';
import type { IconButtonVariant } from './IconButton';

type Props = {
  title?: string;
  onBack?: () => void;
  backButtonVariant?: IconButtonVariant;
  trailing?: ReactNode;
};

export default function Header({
  title,
  onBack,
  backButtonVariant,
  trailing,
}: Props) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && <BackButton variant={backButtonVariant} onPress={onBack} />}
      </View>
      {title ? (
        <AppText
          role="heading"
          variant="header"
          isCentered
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
      ) : null}
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: 13,
  },
  side: {
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: MIN_TOUCH_TARGET_SIZE,
  },
  trailing: { justifyContent: 'flex-end' },
  title: { flex: 1 },
});
