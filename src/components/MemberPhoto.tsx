import { Image, type ImageProps } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../constants/theme';

export type PhotoSource = {
  id: string;
  cardUrl: string;
  fullUrl: string;
  isRestricted: boolean;
};

export type CachedImage = Required<Pick<ImageProps, 'source' | 'cachePolicy'>>;

type PhotoSize = 'card' | 'full';

/** Signed URLs rotate, so the cache key is the photo id. Restricted photos never reach the disk. */
export function getPhotoImage(
  photo: PhotoSource,
  size: PhotoSize,
): CachedImage {
  return {
    source: {
      uri: size === 'card' ? photo.cardUrl : photo.fullUrl,
      cacheKey: `${photo.id}-${size}`,
    },
    cachePolicy: photo.isRestricted ? 'memory' : 'memory-disk',
  };
}

type Props = {
  photo: PhotoSource;
  size?: PhotoSize;
  /** Defaults to filling the parent. */
  style?: StyleProp<ViewStyle>;
};

export default function MemberPhoto({
  photo,
  size = 'card',
  style = StyleSheet.absoluteFill,
}: Props) {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Image
        {...getPhotoImage(photo, size)}
        testID="member-photo"
        recyclingKey={photo.id}
        contentFit="cover"
        contentPosition="top"
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.skeleton },
  image: { width: '100%', height: '100%' },
});
