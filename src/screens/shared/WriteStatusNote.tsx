import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import Banner from '../../components/Banner';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsWriteDelayed } from '../../hooks/useIsWriteDelayed';
import {
  useOutboxActions,
  useSuppressFailureToast,
} from '../../hooks/useOutbox';
import type { OutboxItem } from '../../store/outbox/outboxSlice';

type Props = {
  write?: OutboxItem;
  waitingMessage?: string;
  isFullBleed?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** States that the server has not confirmed `write`, or why it rejected it. */
export default function WriteStatusNote({
  write,
  waitingMessage,
  isFullBleed = true,
  style,
}: Props) {
  const { t } = useTranslation();
  const { discardWrite } = useOutboxActions();
  const isDelayed = useIsWriteDelayed(write);
  useAnnouncement(isDelayed ? t('safety.write.waitingTitle') : undefined);
  useSuppressFailureToast(write?.id);

  if (write?.error !== undefined) {
    return (
      <Banner
        tone="error"
        title={t('safety.write.failedTitle')}
        message={getErrorMessage(write.error)}
        action={{
          label: t('safety.write.dismiss'),
          onPress: () => discardWrite(write.id),
        }}
        isFullBleed={isFullBleed}
        style={style}
      />
    );
  }
  return isDelayed ? (
    <Banner
      tone="warning"
      icon={Clock}
      title={t('safety.write.waitingTitle')}
      message={waitingMessage ?? t('safety.write.waitingMessage')}
      isFullBleed={isFullBleed}
      style={style}
    />
  ) : null;
}
