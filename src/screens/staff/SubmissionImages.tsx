import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { VerificationReview } from '../../api/schema.generated';
import ImageViewer from '../../components/ImageViewer';
import { getPhotoImage, type CachedImage } from '../../components/MemberPhoto';
import { spacing } from '../../constants/theme';
import ImageTile from './ImageTile';
import PhotoTiles from './PhotoTiles';
import { staffStyles } from './staffStyles';

function getUncachedImage(uri: string): CachedImage {
  return { source: { uri }, cachePolicy: 'none' };
}

type Props = {
  review: VerificationReview;
  onIdImageLoad(): void;
  onSelfieLoad(): void;
  onRetry(): void;
};

/** Each tile's key is its URL, so that a renewed URL clears a failed download. */
export default function SubmissionImages({
  review: { idImageUrl, selfieUrl, photos },
  onIdImageLoad,
  onSelfieLoad,
  onRetry,
}: Props) {
  const { t } = useTranslation();
  const [viewerIndex, setViewerIndex] = useState<number>();
  const idImage = getUncachedImage(idImageUrl);
  const selfie = getUncachedImage(selfieUrl);
  const documents = [idImage, selfie];
  const cellStyle = [
    staffStyles.gridCell,
    photos.length <= 1 && styles.halfCell,
  ];

  return (
    <View style={styles.column}>
      <ImageTile
        key={idImageUrl}
        kind="idImage"
        image={idImage}
        label={t('staff.review.idImage')}
        onPress={() => setViewerIndex(documents.indexOf(idImage))}
        onLoad={onIdImageLoad}
        onRetry={onRetry}
      />
      <View style={staffStyles.grid}>
        <View key={selfieUrl} style={cellStyle}>
          <ImageTile
            kind="selfie"
            image={selfie}
            label={t('staff.review.selfie')}
            onPress={() => setViewerIndex(documents.indexOf(selfie))}
            onLoad={onSelfieLoad}
            onRetry={onRetry}
          />
        </View>
        <PhotoTiles
          photos={photos}
          cellStyle={cellStyle}
          onSelect={index => setViewerIndex(documents.length + index)}
          onRetry={onRetry}
        />
      </View>
      {viewerIndex !== undefined && (
        <ImageViewer
          images={[
            ...documents,
            ...photos.map(photo => getPhotoImage(photo, 'full')),
          ]}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  halfCell: { width: '49.9%' },
});
