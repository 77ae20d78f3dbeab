import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import type { InterestResponse } from '../../api/schema.generated';
import StatusPill from '../../components/StatusPill';
import { useActor } from '../../hooks/useActor';
import { useMe } from '../../hooks/useMe';
import ProfileRowCard from '../shared/ProfileRowCard';
import ProfileRowFooter from '../shared/ProfileRowFooter';
import InterestWriteStatus from './InterestWriteStatus';
import ResolveInterestButton from './ResolveInterestButton';
import { useQueuedResolution } from './useInterestWrites';

type Props = { interest: InterestResponse };

export default function SentInterestCard({ interest }: Props) {
  const { t } = useTranslation();
  const { user } = useMe();
  const { profile } = useActor();
  const write = useQueuedResolution(interest.id);
  const card = interest.otherProfile;
  const isPending = interest.status === 'pending';

  function getAttribution() {
    if (interest.sentByUserId === user.id) {
      return t('interests.sentByYou');
    }
    const name = interest.isSentByGuardian
      ? interest.sentByGuardianName
      : profile.displayName;
    return name === null
      ? t('interests.sentByGuardian')
      : t('interests.sentBy', { name });
  }

  const pills = (
    <>
      <StatusPill
        label={t(`interests.status.${interest.status}`)}
        tone={isPending ? 'warning' : 'neutral'}
      />
      {isPending && interest.readAt !== null && (
        <StatusPill icon={CheckCheck} label={t('interests.seen')} tone="info" />
      )}
    </>
  );

  return (
    <ProfileRowCard card={card} pills={pills}>
      {write ? (
        <InterestWriteStatus write={write} />
      ) : (
        <ProfileRowFooter
          label={getAttribution()}
          timestamp={interest.createdAt}
        >
          {isPending && (
            <ResolveInterestButton
              key={interest.id}
              action="withdraw"
              variant="text"
              isPinned
              card={card}
              interestId={interest.id}
            />
          )}
        </ProfileRowFooter>
      )}
    </ProfileRowCard>
  );
}
