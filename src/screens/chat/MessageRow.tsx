import UsersRound from 'lucide-react-native/icons/users-round';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Gender } from '../../api/schema.generated';
import Pill from '../../components/Pill';
import StatusPill from '../../components/StatusPill';
import { radii, spacing, tones } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import MessageBubble from './MessageBubble';
import type { ThreadRow } from './threadRows';
import type { MemberValues } from './useChatMembers';

type Props = ThreadRow & {
  senderName: string;
  senderGender?: Gender;
  isGuardian: boolean;
  onShowFailure: (outboxItemId: string) => void;
};

export default memo(function MessageRow({
  senderName,
  senderGender,
  isGuardian,
  onShowFailure,
  ...row
}: Props) {
  const { t } = useTranslation();
  const { formatDayLabel } = useDateFormat();
  const sender: MemberValues = { name: senderName, context: senderGender };
  const isFromViewer = row.isOutgoing && !isGuardian;

  return (
    <View style={styles.row}>
      {row.isFirstOfDay && (
        <StatusPill
          label={formatDayLabel(row.sentAt)}
          style={styles.dayLabel}
        />
      )}
      {row.kind === 'text' ? (
        <MessageBubble
          row={row}
          senderName={isFromViewer ? t('chat.message.you') : senderName}
          // Neither side of the thread is a guardian's own.
          isSenderShown={isGuardian && row.isFirstOfGroup}
          onShowFailure={onShowFailure}
        />
      ) : (
        <Pill
          {...tones.info}
          icon={UsersRound}
          label={t(
            `chat.notice.${row.kind}.${isFromViewer ? 'own' : 'named'}`,
            sender,
          )}
          size="compact"
          weight="medium"
          style={styles.notice}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: 10, paddingBottom: spacing.sm },
  dayLabel: { alignSelf: 'center', marginTop: 2 },
  notice: {
    alignSelf: 'center',
    marginVertical: 2,
    paddingVertical: 5,
    borderRadius: radii.card,
  },
});
