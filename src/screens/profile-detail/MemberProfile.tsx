import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProfileResponse } from '../../api/schema.generated';
import { colors, radii, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { getCardName } from '../../utils/profileCards';
import InterestActions from '../interests/InterestActions';
import { useRelationship } from '../interests/useRelationship';
import PhotoRequestCard from '../privacy/PhotoRequestCard';
import BlockStatusNote from '../safety/BlockStatusNote';
import SafetyMenu from '../safety/SafetyMenu';
import type { QueryResult } from '../shared/QueryView';
import StaleDataNote from '../shared/StaleDataNote';
import ShortlistButton from '../shortlist/ShortlistButton';
import PendingInterestCard from './PendingInterestCard';
import ProfileView from './ProfileView';

type Props = { profile: ProfileResponse; query: QueryResult<ProfileResponse> };

/** Another member's profile, with the actions that the viewer can take. */
export default function MemberProfile({ profile, query }: Props) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const { card } = profile;
  const relationship = useRelationship(card);
  // The error and its two buttons need the whole footer.
  const hasFailedWrite =
    relationship.state === 'queued' && relationship.write.status === 'failed';

  const footer = (
    <View style={isLargeText ? styles.stackedFooter : styles.footer}>
      {card.access === 'full' && !hasFailedWrite && (
        <ShortlistButton
          card={card}
          isLabelVisible={isLargeText}
          size={50}
          style={styles.shortlistButton}
        />
      )}
      <View style={!isLargeText && styles.fill}>
        <InterestActions card={card} />
      </View>
    </View>
  );

  return (
    <>
      <ProfileView
        profile={profile}
        footer={footer}
        onMenuPress={() => setIsMenuOpen(true)}
      >
        <BlockStatusNote profileId={card.id} isFullBleed={false} />
        <StaleDataNote query={query} />
        {card.interest?.status === 'pending' && (
          <PendingInterestCard
            interest={card.interest}
            memberName={getCardName(card)}
          />
        )}
        <PhotoRequestCard card={card} />
      </ProfileView>
      <SafetyMenu
        card={card}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedFooter: { flexDirection: 'column-reverse', gap: spacing.md },
  shortlistButton: {
    borderWidth: 1,
    borderColor: colors.borderInput,
    borderRadius: radii.control,
  },
  fill: { flex: 1 },
});
