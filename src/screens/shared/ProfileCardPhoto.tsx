import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import ScoreBadge from '../../components/ScoreBadge';
import VerifiedPill from '../../components/VerifiedPill';
import { spacing } from '../../constants/theme';
import type { VisibleProfileCard } from '../../utils/profileCards';
import ProfilePhoto from './ProfilePhoto';

export const CARD_PHOTO_ASPECT_RATIO = 6 / 5;

type Props = PropsWithChildren<{ card: VisibleProfileCard }>;

/** The photo of a list card with its badges. `children` are drawn over it and position themselves. */
export default function ProfileCardPhoto({ card, children }: Props) {
  return (
    <View style={styles.frame}>
      <ProfilePhoto card={card} layout="card" />
      <View style={styles.badges}>
        <VerifiedPill isOnPhoto />
        {card.access === 'full' && <ScoreBadge score={card.valuesScore} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: CARD_PHOTO_ASPECT_RATIO },
  badges: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    padding: spacing.md,
  },
});
