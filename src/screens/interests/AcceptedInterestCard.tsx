import { useNavigation } from '@react-navigation/native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import type { InterestResponse } from '../../api/schema.generated';
import Button from '../../components/Button';
import StatusPill from '../../components/StatusPill';
import { useActor } from '../../hooks/useActor';
import { getCardName } from '../../utils/profileCards';
import ProfileRowCard from '../shared/ProfileRowCard';
import ProfileRowFooter from '../shared/ProfileRowFooter';

type Props = { interest: InterestResponse };

export default function AcceptedInterestCard({ interest }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canReadChats } = useActor();
  const card = interest.otherProfile;

  return (
    <ProfileRowCard card={card}>
      <ProfileRowFooter
        label={t('interests.status.accepted')}
        timestamp={interest.respondedAt ?? interest.createdAt}
      >
        {canReadChats ? (
          <Button
            label={t('interests.actions.openChat')}
            accessibilityLabel={t('interests.actions.openChatWith', {
              name: getCardName(card),
            })}
            icon={MessageCircle}
            variant={card.access === 'unavailable' ? 'neutral' : 'outline'}
            size="compact"
            isPinned
            onPress={() =>
              navigation.navigate('Chat', { interestId: interest.id })
            }
          />
        ) : (
          <StatusPill icon={LockKeyhole} label={t('interests.privateChat')} />
        )}
      </ProfileRowFooter>
    </ProfileRowCard>
  );
}
