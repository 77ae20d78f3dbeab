import { Image } from 'expo-image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton';
import IconCircle from '../../components/IconCircle';
import ProgressBar from '../../components/ProgressBar';
import Touchable from '../../components/Touchable';
import { colors, spacing } from '../../constants/theme';
import { slotStyles } from './slotStyles';
import type { PhotoUpload } from './usePhotoUploads';

type Props = { upload: PhotoUpload; onRetry(): void; onDiscard(): void };

export default function UploadSlot({ upload, onRetry, onDiscard }: Props) {
  const { t } = useTranslation();

  return (
    <View style={slotStyles.slot}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Image
          testID="local-photo"
          source={{ uri: upload.image.uri }}
          cachePolicy="none"
          contentPosition="top"
          style={styles.image}
        />
        <View style={slotStyles.scrim} />
      </View>
      {upload.error ? (
        <>
          <Touchable
            aria-label={t('photos.retryUpload')}
            onPress={onRetry}
            style={styles.retryButton}
          >
            <IconCircle icon={RotateCw} tone="solid" />
          </Touchable>
          <IconButton
            icon={X}
            label={t('photos.discardUpload')}
            variant="surface"
            size={28}
            onPress={onDiscard}
            style={styles.discardButton}
          />
        </>
      ) : (
        <>
          <ActivityIndicator aria-hidden color={colors.onPrimary} />
          <ProgressBar
            progress={upload.progress}
            label={t('photos.uploading')}
            style={styles.progressBar}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%' },
  retryButton: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.md,
  },
  discardButton: { position: 'absolute', top: 0, end: 0 },
  progressBar: {
    position: 'absolute',
    bottom: spacing.md,
    start: spacing.md,
    end: spacing.md,
  },
});
