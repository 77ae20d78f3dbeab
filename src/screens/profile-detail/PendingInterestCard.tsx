import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import type { InterestSummary } from '../../api/schema.generated';
import Card from '../../components/Card';
import UserText from '../../components/UserText';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useMarkInterestRead } from '../interests/useMarkInterestRead';
import NoticeRow from './NoticeRow';

type Props = { interest: InterestSummary; memberName: string };

export default function PendingInterestCard({ interest, memberName }: Props) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useDateFormat();
  const isReceived = interest.direction === 'received';
  const senderKey = interest.isSentByGuardian ? 'fromGuardian' : 'fromMember';
  const titleKey = isReceived ? senderKey : 'toMember';
  useMarkInterestRead(isReceived ? interest.id : undefined);

  return (
    <Card isTinted={isReceived}>
      <NoticeRow
        icon={isReceived ? Mail : Send}
        tone={isReceived ? 'surface' : 'primary'}
        title={t(`profileDetail.interest.${titleKey}`, { name: memberName })}
        description={t('interests.sentAgo', {
          time: formatRelativeTime(interest.createdAt),
        })}
      />
      {interest.note !== '' && (
        <UserText color="textBody">{interest.note}</UserText>
      )}
    </Card>
  );
}
