import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import type { InterestResponse } from '../../api/schema.generated';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconCircle from '../../components/IconCircle';
import Touchable from '../../components/Touchable';
import { useActor } from '../../hooks/useActor';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import ProfileRow from '../shared/ProfileRow';
import { interestRowStyles } from './interestRowStyles';

type Props = { interest: InterestResponse };

/** Opens the chat, or the profile for a guardian without chat access. */
export default function AcceptedInterestRow({ interest }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeTime } = useDateFormat();
  const { canReadChats } = useActor();
  const isLargeText = useIsLargeText();
  const card = interest.otherProfile;

  function openInterest() {
    if (canReadChats) {
      navigation.navigate('Chat', { interestId: interest.id });
    } else {
      navigation.navigate('ProfileDetail', { profileId: card.id });
    }
  }

  return (
    <Touchable
      accessibilityHint={t(
        `interests.actions.${canReadChats ? 'openChat' : 'viewProfile'}`,
      )}
      onPress={openInterest}
    >
      <Card style={interestRowStyles.card}>
        <ProfileRow
          card={card}
          trailing={
            !isLargeText && (
              <IconCircle icon={canReadChats ? MessageCircle : ChevronRight} />
            )
          }
          style={interestRowStyles.member}
        >
          {interest.respondedAt !== null && (
            <AppText variant="caption" weight="medium" color="success">
              {t('interests.acceptedAgo', {
                time: formatRelativeTime(interest.respondedAt),
              })}
            </AppText>
          )}
        </ProfileRow>
      </Card>
    </Touchable>
  );
}
