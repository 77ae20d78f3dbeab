import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import { spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import {
  useOutboxActions,
  useSuppressFailureToast,
} from '../../hooks/useOutbox';
import type { InterestWrite } from './useInterestWrites';

type Props = { write: InterestWrite };

/** Replaces an interest's buttons while their write is in the outbox. */
export default function InterestWriteStatus({ write }: Props) {
  const { t } = useTranslation();
  const { discardWrite, retryWrite } = useOutboxActions();
  const isOffline = useAppSelector(state => state.connection.isOffline);
  const action = write.type === 'sendInterest' ? 'send' : write.args.action;
  useSuppressFailureToast(write.id);

  if (write.error) {
    return (
      <View style={styles.failure}>
        <Banner
          tone="error"
          title={t(`interests.writes.${action}.failed`)}
          message={getErrorMessage(write.error)}
        />
        <ButtonRow>
          <Button
            label={t('interests.actions.discard')}
            variant="neutral"
            size="compact"
            onPress={() => discardWrite(write.id)}
          />
          <Button
            label={t('common.retry')}
            variant="outline"
            size="compact"
            onPress={() => retryWrite(write.id)}
          />
        </ButtonRow>
      </View>
    );
  }

  return isOffline ? (
    <Banner
      tone="warning"
      icon={Clock}
      title={t(`interests.writes.${action}.waiting`)}
      message={t('interests.writes.waitingMessage')}
    />
  ) : (
    <Banner
      tone="neutral"
      icon={Clock}
      title={t(`interests.writes.${action}.sending`)}
    />
  );
}

const styles = StyleSheet.create({
  failure: { gap: spacing.sm },
});
