import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import AppText from '../../components/AppText';
import RichText from '../../components/RichText';
import {
  ANIMATION_DURATION_MS,
  COMPACT_MAX_FONT_SCALE,
  spacing,
} from '../../constants/theme';
import { textVariants, typefaces } from '../../constants/typography';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useLanguage } from '../../hooks/useLanguage';

/** On a smaller screen the headline shrinks, so that it neither wraps nor displaces the illustration. */
const FULL_SIZE_SCREEN = { width: 390, height: 760 };

type Props = {
  pageName: 'verified' | 'privacy' | 'family';
  isVisible: boolean;
};

export default function WelcomeCaption({ pageName, isVisible }: Props) {
  const { t } = useTranslation();
  const { lineHeightScale } = typefaces[useLanguage()];
  const { width, height } = useWindowDimensions();
  const isShortScreen = useIsShortScreen();
  const scale = Math.min(
    width / FULL_SIZE_SCREEN.width,
    height / FULL_SIZE_SCREEN.height,
    1,
  );
  const { fontSize, lineHeight } = textVariants.display;
  const message = t(`auth.welcome.${pageName}.message`);
  const fadeStyle = useAnimatedStyle(
    () => ({
      opacity: withTiming(isVisible ? 1 : 0, {
        duration: ANIMATION_DURATION_MS,
      }),
    }),
    [isVisible],
  );
  useAnnouncement(isVisible ? message : undefined);

  return (
    <Animated.View aria-hidden={!isVisible} style={[styles.caption, fadeStyle]}>
      <RichText
        i18nKey={`auth.welcome.${pageName}.title`}
        role="heading"
        variant="display"
        color="onPrimary"
        highlightColor="goldOnPrimary"
        highlightWeight="accent"
        allowFontScaling={false}
        style={{
          fontSize: Math.floor(fontSize * scale),
          lineHeight: Math.round(lineHeight * lineHeightScale * scale),
        }}
      />
      <AppText
        variant="section"
        weight="regular"
        color="primaryTint"
        // The limit leaves space for the illustration.
        maxFontSizeMultiplier={
          isShortScreen ? COMPACT_MAX_FONT_SCALE : undefined
        }
      >
        {message}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // Captions in a row overlap, so the row has the height of the tallest on every page.
  caption: { gap: spacing.sm, width: '100%', marginEnd: '-100%' },
});
