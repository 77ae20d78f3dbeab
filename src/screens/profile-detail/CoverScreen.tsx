import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import { ANIMATION_DURATION_MS, colors, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import CoverScrim from './CoverScrim';

const COVER_HEIGHT_RATIO = 0.55;
/** The header's height plus that of the cover's caption. */
const HEADER_AND_CAPTION_HEIGHT = 140;

const fadeTransition = {
  transitionProperty: 'opacity',
  transitionDuration: ANIMATION_DURATION_MS,
} as const;

type Props = PropsWithChildren<{
  cover: ReactNode;
  isCoverDark?: boolean;
  title?: string;
  /** With large text it scrolls below the cover, because it would hide most of a small screen. */
  footer: ReactNode;
  onMenuPress?: () => void;
}>;

/** A full-bleed cover above scrolling sections. The header turns white when it reaches the caption. */
export default function CoverScreen({
  cover,
  isCoverDark = true,
  title,
  footer,
  onMenuPress,
  children,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  const coverHeight = Math.round(
    useWindowDimensions().height * COVER_HEIGHT_RATIO,
  );
  const [isHeaderSolid, setIsHeaderSolid] = useState(false);
  const solidHeaderOffset =
    coverHeight - insets.top - HEADER_AND_CAPTION_HEIGHT;
  const buttonVariant = isHeaderSolid ? 'muted' : 'surface';

  const menuButton = onMenuPress && (
    <IconButton
      icon={Ellipsis}
      label={t('common.moreOptions')}
      variant={buttonVariant}
      onPress={onMenuPress}
    />
  );

  return (
    <Screen
      background="backgroundGrouped"
      gutter="none"
      edges={['bottom']}
      statusBarStyle={isCoverDark && !isHeaderSolid ? 'light' : 'dark'}
      footer={!isLargeText && footer}
    >
      <View style={[styles.header, { paddingTop: insets.top }]}>
        {isCoverDark && insets.top > 0 && (
          <CoverScrim style={styles.statusBarScrim} />
        )}
        <Animated.View
          style={[
            styles.headerBackground,
            fadeTransition,
            !isHeaderSolid && styles.transparent,
          ]}
        />
        <Header
          title={isHeaderSolid ? title : undefined}
          backButtonVariant={buttonVariant}
          trailing={menuButton}
          onBack={navigation.goBack}
        />
      </View>
      <ScrollView
        tabIndex={0}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsHeaderSolid(nativeEvent.contentOffset.y > solidHeaderOffset)
        }
      >
        <View style={{ minHeight: coverHeight }}>{cover}</View>
        {isLargeText && <View style={styles.inlineFooter}>{footer}</View>}
        <View style={styles.sections}>{children}</View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, start: 0, end: 0, zIndex: 1 },
  statusBarScrim: {
    top: 0,
    bottom: spacing.xl,
    width: '100%',
    opacity: 0.55,
    transform: [{ scaleY: -1 }],
  },
  headerBackground: {
    position: 'absolute',
    inset: 0,
    opacity: 1,
    borderBottomWidth: 1,
    borderBottomColor: colors.borderCard,
    backgroundColor: colors.surface,
  },
  transparent: { opacity: 0 },
  inlineFooter: { padding: spacing.lg, backgroundColor: colors.surface },
  sections: {
    gap: 14,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
  },
});
