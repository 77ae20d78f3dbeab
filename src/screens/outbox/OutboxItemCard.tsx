import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import IconCircle from '../../components/IconCircle';
import MemberRow from '../../components/MemberRow';
import StatusPill from '../../components/StatusPill';
import UserText from '../../components/UserText';
import { colors, radii, spacing } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useOutboxActions } from '../../hooks/useOutbox';
import type { OutboxItem } from '../../store/outbox/outboxSlice';
import { describeWrite } from './describeWrite';

const pillsByStatus = {
  waiting: { tone: 'warning', icon: Clock },
  failed: { tone: 'error', icon: CircleAlert },
} as const;

type Props = { item: OutboxItem };

export default function OutboxItemCard({ item }: Props) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormat();
  const { discardWrite, retryWrite } = useOutboxActions();
  const { icon, titleKey, typedText } = describeWrite(item);
  const time = formatDayAndTime(item.createdAt);
  const status = item.error ? 'failed' : 'waiting';

  return (
    <Card>
      <MemberRow
        avatar={<IconCircle icon={icon} />}
        title={t(`offline.writes.${titleKey}`)}
        subtitle={
          item.memberName
            ? t('offline.outbox.nameAndTime', { name: item.memberName, time })
            : time
        }
        style={styles.heading}
      />
      {typedText ? (
        <UserText selectable color="textBody" style={styles.typedText}>
          {typedText}
        </UserText>
      ) : null}
      <View style={styles.status}>
        <StatusPill
          {...pillsByStatus[status]}
          label={t(`offline.outbox.${status}`)}
        />
        {item.error && (
          <AppText variant="secondary" color="textBody" style={styles.reason}>
            {getErrorMessage(item.error)}
          </AppText>
        )}
      </View>
      {/* A waiting item may already have reached the server, so only a failed one can be discarded. */}
      {item.error && (
        <ButtonRow>
          <Button
            size="compact"
            variant="neutral"
            label={t('offline.outbox.discard')}
            onPress={() => discardWrite(item.id)}
          />
          <Button
            size="compact"
            label={t('common.retry')}
            onPress={() => retryWrite(item.id)}
          />
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  reason: { flexShrink: 1 },
  typedText: {
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
});
