import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/theme';
import Arch from './Arch';
import type {
  PlaceholderArtwork,
  SilhouetteGender,
} from './placeholderArtwork';

const FRAME_GAP = 7;
const APEX_GAP = 10;
const BORDER_WIDTH = 2.5;
const BLUR_RADIUS_RATIO = 0.025;

type Props = {
  artwork: PlaceholderArtwork;
  gender: SilhouetteGender;
  width: number;
  height: number;
};

/** A blurred generic silhouette in a gold-framed arch. No member's photo is involved. */
export default function SilhouetteArch({
  artwork,
  gender,
  width,
  height,
}: Props) {
  return (
    <View aria-hidden>
      <Arch width={width} height={height} stroke={colors.goldOnPrimary} />
      <Arch
        width={width - 2 * FRAME_GAP}
        height={height - APEX_GAP - FRAME_GAP}
        fill={artwork.light}
        stroke={colors.surface}
        strokeWidth={BORDER_WIDTH}
        style={styles.innerArch}
      />
      <View style={styles.silhouetteFrame}>
        <Image
          source={artwork.silhouettes[gender]}
          blurRadius={Math.ceil(width * BLUR_RADIUS_RATIO)}
          contentFit="cover"
          contentPosition="top"
          style={styles.silhouette}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  innerArch: { position: 'absolute', top: APEX_GAP, start: FRAME_GAP },
  silhouetteFrame: {
    position: 'absolute',
    top: '14%',
    bottom: FRAME_GAP + BORDER_WIDTH,
    start: FRAME_GAP + BORDER_WIDTH,
    end: FRAME_GAP + BORDER_WIDTH,
    overflow: 'hidden',
  },
  // Overflows the frame, which crops the edges that the blur fades.
  silhouette: { alignSelf: 'center', width: '120%', height: '106%' },
});
