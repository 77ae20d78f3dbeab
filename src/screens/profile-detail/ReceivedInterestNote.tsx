import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import UserText from '../../components/UserText';
import { getCardName, type VisibleProfileCard } from '../../utils/profileCards';
import NoticeRow from './NoticeRow';

type Props = { card: VisibleProfileCard };

/** Renders nothing unless an interest from the member of `card` awaits an answer. */
export default function ReceivedInterestNote({ card }: Props) {
  const { t } = useTranslation();
  const { interest } = card;
  if (interest?.direction !== 'received' || interest.status !== 'pending') {
    return null;
  }
  const sender = interest.isSentByGuardian ? 'fromGuardian' : 'fromMember';

  return (
    <Card isTinted>
      <NoticeRow
        icon={Mail}
        tone="surface"
        title={t(`profileDetail.receivedInterest.${sender}`, {
          name: getCardName(card),
        })}
      />
      {interest.note !== '' && (
        <UserText color="textBody">{interest.note}</UserText>
      )}
    </Card>
  );
}
