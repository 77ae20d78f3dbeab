import { StyleSheet, View } from 'react-native';
import ScoreBadge from '../../components/ScoreBadge';
import VerifiedPill from '../../components/VerifiedPill';
import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { VisibleProfileCard } from '../../utils/profileCards';
import ProfilePhoto from './ProfilePhoto';

export const CARD_PHOTO_ASPECT_RATIO = 6 / 5;

type Props = { card: VisibleProfileCard; aspectRatio?: number };

/** The photo of a list card with its badges. */
export default function ProfileCardPhoto({
  card,
  aspectRatio = CARD_PHOTO_ASPECT_RATIO,
}: Props) {
  // A square keeps the enlarged badges off the face and the placeholder's caption.
  const frameStyle = { aspectRatio: useIsLargeText() ? 1 : aspectRatio };

  return (
    <View style={[styles.frame, frameStyle]}>
      <ProfilePhoto card={card} layout="card" />
      <View style={styles.badges}>
        <VerifiedPill isOnPhoto />
        {card.access === 'full' && <ScoreBadge score={card.valuesScore} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%' },
  badges: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    padding: spacing.md,
  },
});
