import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { InterestResponse } from '../../api/schema.generated';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import UserText from '../../components/UserText';
import { colors, radii, spacing } from '../../constants/theme';
import type { ProfileCard } from '../../utils/profileCards';
import BlockStatusNote from '../safety/BlockStatusNote';
import GuardianLabel from '../shared/GuardianLabel';
import ProfileCardSummary from '../shared/ProfileCardSummary';
import InterestAnswerButtons from './InterestAnswerButtons';
import InterestExpiryPill from './InterestExpiryPill';
import { useMarkInterestRead } from './useMarkInterestRead';

export const RECEIVED_PHOTO_ASPECT_RATIO = 4 / 3;

type Props = {
  interest: InterestResponse;
  isVisible: boolean;
  onOpenMenu: (card: ProfileCard) => void;
};

export default function ReceivedInterestCard({
  interest,
  isVisible,
  onOpenMenu,
}: Props) {
  const { t } = useTranslation();
  const card = interest.otherProfile;
  useMarkInterestRead(
    isVisible && interest.readAt === null ? interest.id : undefined,
  );

  return (
    <Card isPadded={false} style={styles.card}>
      <ProfileCardSummary
        card={card}
        photoAspectRatio={RECEIVED_PHOTO_ASPECT_RATIO}
        cornerButton={
          <IconButton
            icon={Ellipsis}
            label={t('common.moreOptions')}
            variant="surface"
            onPress={() => onOpenMenu(card)}
          />
        }
        statusPill={<InterestExpiryPill expiresAt={interest.expiresAt} />}
      >
        {interest.isSentByGuardian && (
          <GuardianLabel label={t('interests.sentByGuardian')} />
        )}
      </ProfileCardSummary>
      <View style={styles.body}>
        <BlockStatusNote profileId={card.id} isFullBleed={false} />
        {interest.note !== '' && (
          <View style={styles.note}>
            <UserText color="textBody">{interest.note}</UserText>
          </View>
        )}
        <InterestAnswerButtons
          card={card}
          interestId={interest.id}
          size="compact"
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  body: { gap: spacing.md, padding: 14, paddingTop: 0 },
  note: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
});
