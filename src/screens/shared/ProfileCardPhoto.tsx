import { StyleSheet, View } from 'react-native';
import ScoreBadge from '../../components/ScoreBadge';
import VerifiedPill from '../../components/VerifiedPill';
import { spacing } from '../../constants/theme';
import type { VisibleProfileCard } from '../../utils/profileCards';
import ProfilePhoto from './ProfilePhoto';

export const CARD_PHOTO_ASPECT_RATIO = 6 / 5;

type Props = { card: VisibleProfileCard; aspectRatio?: number };

/** The photo of a list card with its badges. */
export default function ProfileCardPhoto({
  card,
  aspectRatio = CARD_PHOTO_ASPECT_RATIO,
}: Props) {
  return (
    <View style={[styles.frame, { aspectRatio }]}>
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
