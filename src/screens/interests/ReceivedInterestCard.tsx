import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { InterestResponse } from '../../api/schema.generated';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import StatusPill from '../../components/StatusPill';
import Touchable from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import {
  getCardSubtitle,
  getCardTitle,
  type ProfileCard,
} from '../../utils/profileCards';
import BlockStatusNote from '../safety/BlockStatusNote';
import ProfileCardPhoto from '../shared/ProfileCardPhoto';
import InterestAnswerButtons from './InterestAnswerButtons';
import InterestExpiryPill from './InterestExpiryPill';
import InterestNote from './InterestNote';

const PHOTO_ASPECT_RATIO = 4 / 3;

type Props = {
  interest: InterestResponse;
  onOpenMenu: (card: ProfileCard) => void;
};

export default function ReceivedInterestCard({ interest, onOpenMenu }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const card = interest.otherProfile;

  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable
        onPress={() =>
          navigation.navigate('ProfileDetail', { profileId: card.id })
        }
      >
        {card.access !== 'unavailable' && (
          <ProfileCardPhoto card={card} aspectRatio={PHOTO_ASPECT_RATIO} />
        )}
        <View style={styles.summary}>
          <View style={styles.titleRow}>
            <AppText variant="section" style={styles.title}>
              {getCardTitle(card)}
            </AppText>
            <InterestExpiryPill expiresAt={interest.expiresAt} />
          </View>
          <AppText variant="secondary" color="textMuted">
            {getCardSubtitle(card, language)}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon={Ellipsis}
        label={t('common.moreOptions')}
        variant="surface"
        style={styles.menuButton}
        onPress={() => onOpenMenu(card)}
      />
      <View style={styles.body}>
        <BlockStatusNote profileId={card.id} isFullBleed={false} />
        {interest.isSentByGuardian && (
          <StatusPill
            icon={UsersRound}
            label={t('interests.sentByGuardian')}
            tone="info"
            style={styles.guardianPill}
          />
        )}
        <InterestNote note={interest.note} background="primaryTint" />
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
  menuButton: { position: 'absolute', top: 7, end: 7 },
  summary: { paddingHorizontal: 14, paddingTop: 10 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
  body: { gap: spacing.md, padding: 14, paddingTop: spacing.md },
  guardianPill: { alignSelf: 'flex-start' },
});
