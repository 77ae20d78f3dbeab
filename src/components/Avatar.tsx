import { Image } from 'expo-image';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme';
import Icon from './Icon';
import MemberPhoto, { type PhotoSource } from './MemberPhoto';
import {
  getPlaceholderArtwork,
  type SilhouetteGender,
} from './placeholderArtwork';

const BLUR_RADIUS_RATIO = 0.03;

type Props = {
  photo: PhotoSource | null | undefined;
  /** Null when unknown, as for a deleted member. */
  gender: SilhouetteGender | null | undefined;
  profileId: string;
  size?: number;
  shape?: 'round' | 'square';
};

export default function Avatar({
  photo,
  gender,
  profileId,
  size = 48,
  shape = 'round',
}: Props) {
  const frameStyle = {
    width: size,
    height: size,
    borderRadius: shape === 'round' ? size / 2 : radii.card,
  };
  if (photo) {
    return <MemberPhoto photo={photo} style={frameStyle} />;
  }
  const { light, silhouettes } = getPlaceholderArtwork(profileId);

  return (
    <View
      aria-hidden
      style={[
        styles.placeholder,
        frameStyle,
        { backgroundColor: gender ? light : colors.surfaceMuted },
      ]}
    >
      {gender ? (
        <Image
          source={silhouettes[gender]}
          blurRadius={Math.ceil(size * BLUR_RADIUS_RATIO)}
          style={styles.silhouette}
        />
      ) : (
        <Icon icon={UserRound} size={size / 2} color="borderControl" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  // Overflows the frame, which crops the edge that the blur fades.
  silhouette: { width: '112%', height: '112%' },
});
