import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import UserText from '../../components/UserText';
import { spacing } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import NoticeRow from '../profile-detail/NoticeRow';
import InterestWriteStatus from './InterestWriteStatus';
import type { QueuedSend } from './useInterestWrites';

type Props = { write: QueuedSend };

/** An interest that is still in the outbox, which stores only the member's name. */
export default function QueuedInterestCard({ write }: Props) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormat();
  const note = write.args.note?.trim();

  return (
    <Card style={styles.card}>
      <NoticeRow
        icon={Send}
        title={t('profileDetail.interest.toMember', { name: write.memberName })}
        description={formatDayAndTime(write.createdAt)}
      />
      {note ? <UserText color="textBody">{note}</UserText> : null}
      <InterestWriteStatus write={write} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, padding: spacing.md },
});
