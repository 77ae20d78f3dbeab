import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, COMPACT_MAX_FONT_SCALE, spacing } from '../constants/theme';
import { useIsRtl } from '../hooks/useIsRtl';
import AppText from './AppText';
import IconButton from './IconButton';
import MediaHeader from './MediaHeader';
import type { CachedImage } from './MemberPhoto';
import ZoomableImage from './ZoomableImage';

type Props = {
  images: readonly CachedImage[];
  initialIndex?: number;
  onClose: () => void;
};

/** A full-screen viewer that is open while it is mounted. */
export default function ImageViewer({
  images,
  initialIndex = 0,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isRtl = useIsRtl();
  const [requestedIndex, setRequestedIndex] = useState(initialIndex);
  const lastIndex = images.length - 1;
  const index = Math.min(Math.max(requestedIndex, 0), lastIndex);
  const image = images[index];
  const position = t('common.imageViewer.position', {
    current: index + 1,
    total: images.length,
  });

  return (
    <Modal
      aria-label={position}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <GestureHandlerRootView
        style={[
          styles.viewer,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <MediaHeader title={position} onClose={onClose} />
        {image && (
          <ZoomableImage
            key={index}
            image={image}
            label={position}
            onSwipe={isLeftward =>
              setRequestedIndex(isLeftward === isRtl ? index - 1 : index + 1)
            }
          />
        )}
        <View style={styles.bar}>
          {lastIndex > 0 && (
            <IconButton
              icon={ChevronLeft}
              label={t('common.imageViewer.previous')}
              variant="onPrimary"
              isDisabled={index === 0}
              onPress={() => setRequestedIndex(index - 1)}
            />
          )}
          <AppText
            variant="secondary"
            color="borderInput"
            isCentered
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.hint}
          >
            {t('common.imageViewer.zoomHint')}
          </AppText>
          {lastIndex > 0 && (
            <IconButton
              icon={ChevronRight}
              label={t('common.imageViewer.next')}
              variant="onPrimary"
              isDisabled={index === lastIndex}
              onPress={() => setRequestedIndex(index + 1)}
            />
          )}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.backgroundMedia },
  bar: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  hint: { flex: 1 },
});
