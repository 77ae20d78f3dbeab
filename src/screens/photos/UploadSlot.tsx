import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { hasErrorCode } from '../../api/errors';
import type { ErrorCode } from '../../api/schema.generated';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import IconCircle from '../../components/IconCircle';
import ProgressBar from '../../components/ProgressBar';
import Touchable from '../../components/Touchable';
import { colors, iconSizes, spacing } from '../../constants/theme';
import { slotStyles } from './slotStyles';
import type { PhotoUpload } from './usePhotoUploads';

/** The same file would fail again with one of these errors. */
const FILE_ERROR_CODES: ErrorCode[] = [
  'file_empty',
  'file_too_large',
  'image_format_unsupported',
  'image_corrupt',
  'image_pixel_limit_exceeded',
];

type Props = { upload: PhotoUpload; onRetry(): void; onDiscard(): void };

export default function UploadSlot({ upload, onRetry, onDiscard }: Props) {
  const { t } = useTranslation();
  const canRetry = !FILE_ERROR_CODES.some(code =>
    hasErrorCode(upload.error, code),
  );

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
          {canRetry ? (
            <Touchable
              aria-label={t('photos.retryUpload')}
              onPress={onRetry}
              style={styles.retryButton}
            >
              <IconCircle icon={RotateCw} tone="solid" />
            </Touchable>
          ) : (
            <Icon icon={ImageOff} size={iconSizes.lg} color="onPrimary" />
          )}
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
