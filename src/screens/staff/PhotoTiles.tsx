import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { SignedPhoto } from '../../api/schema.generated';
import { getPhotoImage } from '../../components/MemberPhoto';
import ImageTile from './ImageTile';

type Props = {
  photos: SignedPhoto[];
  cellStyle: StyleProp<ViewStyle>;
  onSelect(index: number): void;
  onRetry(): void;
};

/** The grid cells of `photos`. */
export default function PhotoTiles({
  photos,
  cellStyle,
  onSelect,
  onRetry,
}: Props) {
  const { t } = useTranslation();

  return photos.map((photo, index) => (
    <View key={photo.cardUrl} style={cellStyle}>
      <ImageTile
        kind="photo"
        image={getPhotoImage(photo, 'card')}
        label={t('staff.review.photo', { number: index + 1 })}
        onPress={() => onSelect(index)}
        onRetry={onRetry}
      />
    </View>
  ));
}
