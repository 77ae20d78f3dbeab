import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  radii,
  shadows,
  spacing,
} from '../constants/theme';
import AppText from './AppText';
import FrostedPanel from './FrostedPanel';
import LatticeBackground from './LatticeBackground';
import {
  getPlaceholderArtwork,
  type SilhouetteGender,
} from './placeholderArtwork';
import SilhouetteArch from './SilhouetteArch';

const LOCK_SIZE = 46;
const LOCK_TO_ARCH_RATIO = 0.3;
const ARCH_ASPECT_RATIO = 0.86;
const DEFAULT_CAPTION_HEIGHT = 95;

type Props = {
  profileId: string;
  gender: SilhouetteGender;
  message: string;
  layout?: 'card' | 'cover';
  /** The height at the bottom of a cover that its screen's caption occupies. */
  captionHeight?: number;
};

export default function PhotoPlaceholder({
  profileId,
  gender,
  message,
  layout = 'card',
  captionHeight = DEFAULT_CAPTION_HEIGHT,
}: Props) {
  const insets = useSafeAreaInsets();
  const [archWidth, setArchWidth] = useState(0);
  const artwork = getPlaceholderArtwork(profileId);

  function fitArch({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    setArchWidth(Math.floor(Math.min(width, height * ARCH_ASPECT_RATIO)));
  }

  const arch = archWidth > 0 && (
    <SilhouetteArch
      artwork={artwork}
      gender={gender}
      width={archWidth}
      height={Math.floor(archWidth / ARCH_ASPECT_RATIO)}
    />
  );
  const lockSize = Math.min(LOCK_SIZE, archWidth * LOCK_TO_ARCH_RATIO);
  const lock = (
    <View
      aria-hidden
      style={[styles.lock, { width: lockSize, height: lockSize }]}
    >
      <LockKeyhole size={lockSize / 2} color={artwork.gradient[1]} />
    </View>
  );
  const caption = (
    <AppText
      weight="medium"
      color="onPrimary"
      isCentered
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
    >
      {message}
    </AppText>
  );

  return (
    <View
      testID="photo-placeholder"
      style={[styles.placeholder, { backgroundColor: artwork.gradient[1] }]}
    >
      <LatticeBackground colors={artwork.gradient} />
      {layout === 'card' ? (
        <View style={styles.card}>
          <View onLayout={fitArch} style={styles.cardArch}>
            {arch}
          </View>
          <View style={styles.cardNotice}>
            {lock}
            {caption}
          </View>
        </View>
      ) : (
        <View
          style={[
            styles.cover,
            {
              paddingTop: insets.top + spacing.lg,
              paddingBottom: captionHeight,
            },
          ]}
        >
          <View onLayout={fitArch} style={styles.coverArch}>
            {arch}
            <View style={styles.coverLock}>{lock}</View>
          </View>
          <FrostedPanel>{caption}</FrostedPanel>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { position: 'absolute', inset: 0, overflow: 'hidden' },
  // The vertical padding clears the pills that a card draws in its corners.
  card: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingTop: 40,
    paddingBottom: 48,
    paddingHorizontal: spacing.lg,
  },
  cardArch: { flex: 4, alignItems: 'center', justifyContent: 'center' },
  cardNotice: {
    flex: 3,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingTop: spacing.xl,
  },
  cover: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 22,
    paddingHorizontal: spacing.lg,
  },
  coverArch: {
    flex: 1,
    width: '64%',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  coverLock: { position: 'absolute', bottom: -14 },
  lock: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
});
