import { useTranslation } from 'react-i18next';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import MemberRow from '../../components/MemberRow';
import { useDateFormat } from '../../hooks/useDateFormat';
import InterestNote from './InterestNote';
import { interestRowStyles } from './interestRowStyles';
import InterestWriteStatus from './InterestWriteStatus';
import type { QueuedSend } from './useInterestWrites';

type Props = { write: QueuedSend };

/** An interest that the server has not stored yet, so it has no card. */
export default function QueuedInterestRow({ write }: Props) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormat();

  return (
    <Card style={interestRowStyles.card}>
      <MemberRow
        avatar={
          <Avatar
            photo={null}
            gender={null}
            profileId={write.args.toProfileId}
          />
        }
        title={t('interests.queuedTitle', { name: write.memberName })}
        subtitle={formatDayAndTime(write.createdAt)}
        style={interestRowStyles.member}
      />
      <InterestNote note={write.args.note?.trim() ?? ''} />
      <InterestWriteStatus write={write} />
    </Card>
  );
}
