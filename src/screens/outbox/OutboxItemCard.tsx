import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import AppText from '../../components/AppText';
import IconCircle from '../../components/IconCircle';
import RowText from '../../components/RowText';
import StatusPill from '../../components/StatusPill';
import UserText from '../../components/UserText';
import { colors, radii, spacing } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useOutboxActions } from '../../hooks/useOutbox';
import type { OutboxItem } from '../../store/outbox/outboxSlice';
import { describeWrite } from './describeWrite';

type Props = { item: OutboxItem };

export default function OutboxItemCard({ item }: Props) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormat();
  const { discardWrite, retryWrite } = useOutboxActions();
  const { icon, titleKey, typedText } = describeWrite(item);
  const time = formatDayAndTime(item.createdAt);

  return (
    <Card>
      <View style={styles.heading}>
        <IconCircle icon={icon} />
        <RowText
          title={t(`offline.writes.${titleKey}`)}
          description={
            item.memberName
              ? t('offline.outbox.nameAndTime', { name: item.memberName, time })
              : time
          }
        />
        {item.error ? (
          <StatusPill
            tone="error"
            icon={CircleAlert}
            label={t('offline.outbox.failed')}
          />
        ) : (
          <StatusPill
            tone="warning"
            icon={Clock}
            label={t('offline.outbox.waiting')}
          />
        )}
      </View>
      {typedText ? (
        <UserText selectable color="textBody" style={styles.typedText}>
          {typedText}
        </UserText>
      ) : null}
      {/* A waiting item may already have reached the server, so only a failed one can be discarded. */}
      {item.error && (
        <>
          <AppText variant="secondary" color="primary">
            {getErrorMessage(item.error)}
          </AppText>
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
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  typedText: {
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
});
