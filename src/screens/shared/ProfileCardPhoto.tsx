import { StyleSheet, View, type ViewStyle } from 'react-native';
import ScoreBadge from '../../components/ScoreBadge';
import VerifiedPill from '../../components/VerifiedPill';
import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { VisibleProfileCard } from '../../utils/profileCards';
import ProfilePhoto from './ProfilePhoto';

const DEFAULT_ASPECT_RATIO = 6 / 5;

/** With large text, a square keeps the enlarged badges off the face and the placeholder's caption. */
export function useCardPhotoStyle(
  aspectRatio = DEFAULT_ASPECT_RATIO,
): ViewStyle {
  return { width: '100%', aspectRatio: useIsLargeText() ? 1 : aspectRatio };
}

type Props = { card: VisibleProfileCard; aspectRatio?: number };

/** The photo of a list card with its badges. */
export default function ProfileCardPhoto({ card, aspectRatio }: Props) {
  const frameStyle = useCardPhotoStyle(aspectRatio);

  return (
    <View style={frameStyle}>
      <ProfilePhoto card={card} layout="card" />
      <View style={styles.badges}>
        <VerifiedPill isOnPhoto />
        {card.access === 'full' && <ScoreBadge score={card.valuesScore} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    padding: spacing.md,
  },
});
