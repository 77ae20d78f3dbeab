import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errors';
import MenuSheet from '../../components/MenuSheet';
import { useOutboxActions } from '../../hooks/useOutbox';
import type { OutboxItem } from '../../store/outbox/outboxSlice';

type Props = {
  /** The menu is open while this is set. */
  item?: OutboxItem;
  onClose: () => void;
};

export default function FailedMessageMenu({ item, onClose }: Props) {
  const { t } = useTranslation();
  const { discardWrite, retryWrite } = useOutboxActions();

  return (
    <MenuSheet
      isOpen={item !== undefined}
      onClose={onClose}
      title={t('chat.failed.title')}
      message={item?.error && getErrorMessage(item.error)}
      items={[
        {
          icon: RotateCw,
          label: t('common.retry'),
          onPress: () => item && retryWrite(item.id),
        },
        {
          icon: Trash,
          label: t('offline.outbox.discard'),
          isDestructive: true,
          onPress: () => item && discardWrite(item.id),
        },
      ]}
    />
  );
}
