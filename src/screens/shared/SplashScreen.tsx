import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StatusBar, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import AppText from '../../components/AppText';
import LatticeBackground from '../../components/LatticeBackground';
import LoadingView from '../../components/LoadingView';
import LogoMark from '../../components/LogoMark';
import Wordmark from '../../components/Wordmark';
import { colors, COMPACT_MAX_FONT_SCALE } from '../../constants/theme';

/** The native launch screens center a mark of the same size. */
const MARK_SIZE = 100;
/** A fast start ends before this time. It is absolute, because each startup phase remounts the screen. */
const CAPTION_TIME = Date.now() + 500;

export default function SplashScreen() {
  const { t } = useTranslation();
  const [captionDelayMs] = useState(() => CAPTION_TIME - Date.now());

  return (
    <LoadingView style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <LatticeBackground />
      <LogoMark size={MARK_SIZE} variant="onPrimary" />
      <Animated.View
        aria-hidden
        entering={captionDelayMs > 0 ? FadeIn.delay(captionDelayMs) : undefined}
        style={styles.caption}
      >
        <Wordmark fontSize={38} color="onPrimary" />
        <AppText
          variant="bodyLarge"
          color="primaryTint"
          isCentered
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {t('common.tagline')}
        </AppText>
        <ActivityIndicator
          color={colors.goldOnPrimary}
          style={styles.spinner}
        />
      </Animated.View>
    </LoadingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  caption: {
    position: 'absolute',
    top: '50%',
    bottom: 0,
    alignItems: 'center',
    width: '100%',
    paddingTop: MARK_SIZE / 2,
  },
  spinner: { flex: 1 },
});
