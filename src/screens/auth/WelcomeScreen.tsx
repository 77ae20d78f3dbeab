import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import familyImage from '../../assets/images/illustrations/welcome-family.webp';
import privacyImage from '../../assets/images/illustrations/welcome-privacy.webp';
import verifiedImage from '../../assets/images/illustrations/welcome-verified.webp';
import AppText from '../../components/AppText';
import LatticeBackground from '../../components/LatticeBackground';
import Screen from '../../components/Screen';
import Touchable from '../../components/Touchable';
import {
  ANIMATION_DURATION_MS,
  COMPACT_MAX_FONT_SCALE,
  MIN_TOUCH_TARGET_SIZE,
  spacing,
} from '../../constants/theme';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useIsRtl } from '../../hooks/useIsRtl';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import type { ScreenProps } from '../../navigation/types';
import LanguagePill from '../shared/LanguagePill';
import BrandHeader from './BrandHeader';
import PageDots from './PageDots';
import ProgressRingButton from './ProgressRingButton';
import WelcomeCaption from './WelcomeCaption';

const PAGES = [
  { name: 'verified', image: verifiedImage },
  { name: 'privacy', image: privacyImage },
  { name: 'family', image: familyImage },
] as const;
const SWIPE_DISTANCE = 30;

export default function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const isRtl = useIsRtl();
  const isShortScreen = useIsShortScreen();
  const scrollRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex === PAGES.length - 1;

  function openSignIn() {
    navigation.navigate('SignIn');
  }

  function showPage(index: number) {
    setPageIndex(index);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  function showPreviousPage() {
    showPage(Math.max(pageIndex - 1, 0));
  }

  function showNextPage() {
    if (isLastPage) {
      openSignIn();
    } else {
      showPage(pageIndex + 1);
    }
  }

  useHardwareBack(pageIndex > 0 ? showPreviousPage : undefined);

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => {
      if (isRtl ? translationX > 0 : translationX < 0) {
        showNextPage();
      } else {
        showPreviousPage();
      }
    });

  return (
    <Screen
      isScrollable
      scrollRef={scrollRef}
      background="primary"
      backdrop={<LatticeBackground />}
      gutter="wide"
      statusBarStyle="light"
      contentStyle={isShortScreen && styles.compactContent}
      header={<BrandHeader isOnPrimary trailing={<LanguagePill />} />}
      hasFooterBorder={false}
      isFooterPinned
      footer={
        <View style={styles.controls}>
          <View style={styles.leadingControl}>
            <Touchable onPress={openSignIn} style={styles.skip}>
              <AppText
                variant="section"
                weight="semiBold"
                color="onPrimary"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {t('auth.welcome.skip')}
              </AppText>
            </Touchable>
          </View>
          <PageDots pageIndex={pageIndex} pageCount={PAGES.length} />
          <View style={styles.trailingControl}>
            <ProgressRingButton
              label={t(isLastPage ? 'auth.welcome.getStarted' : 'common.next')}
              progress={(pageIndex + 1) / PAGES.length}
              onPress={showNextPage}
            />
          </View>
        </View>
      }
    >
      <GestureDetector gesture={swipeGesture}>
        <View style={styles.page}>
          <View aria-hidden style={styles.illustration}>
            <Image
              source={PAGES[pageIndex]?.image}
              contentFit="contain"
              transition={ANIMATION_DURATION_MS}
              style={StyleSheet.absoluteFill}
            />
          </View>
          <View style={styles.captions}>
            {PAGES.map(({ name }, index) => (
              <WelcomeCaption
                key={name}
                pageName={name}
                isVisible={index === pageIndex}
              />
            ))}
          </View>
        </View>
      </GestureDetector>
    </Screen>
  );
}

const styles = StyleSheet.create({
  compactContent: { paddingBottom: 0 },
  page: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  illustration: { flexGrow: 1, minHeight: 120, maxHeight: 430 },
  captions: { flexDirection: 'row' },
  controls: { flexDirection: 'row', alignItems: 'center' },
  leadingControl: { flex: 1, alignItems: 'flex-start' },
  trailingControl: { flex: 1, alignItems: 'flex-end' },
  skip: {
    justifyContent: 'center',
    minWidth: MIN_TOUCH_TARGET_SIZE,
    minHeight: MIN_TOUCH_TARGET_SIZE,
  },
});
