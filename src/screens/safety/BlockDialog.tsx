import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog';
import { useOutboxActions } from '../../hooks/useOutbox';
import { showSuccessToast } from '../../utils/toast';
import BlockEffects from './BlockEffects';
import { useBlockWrite } from './useBlockWrite';
import { useTrackedWrite } from './useTrackedWrite';

type Props = {
  action: 'block' | 'unblock';
  profileId: string;
  name: string;
  isOpen: boolean;
  onClose: () => void;
};

/** Closes when the server confirms. Closing it earlier leaves the write queued. */
export default function BlockDialog({
  action,
  profileId,
  name,
  isOpen,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const { discardWrite } = useOutboxActions();
  const previousWrite = useBlockWrite(profileId);
  const { status, errorMessage, submitWrite, stopTracking } = useTrackedWrite();
  const isBlocked = action === 'block';
  const isWaiting = status === 'sending' || status === 'delayed';

  function closeDialog() {
    stopTracking();
    onClose();
  }

  function submitBlock() {
    if (previousWrite !== undefined) {
      discardWrite(previousWrite.id);
    }
    submitWrite({
      type: 'setBlocked',
      args: { profileId, isBlocked },
      memberName: name,
    });
  }

  const handleApplied = useEffectEvent(() => {
    showSuccessToast(t(`safety.${action}.applied`, { name }));
    closeDialog();
  });
  useEffect(() => {
    if (status === 'applied') {
      handleApplied();
    }
  }, [status]);

  const content =
    status === 'delayed'
      ? {
          icon: Clock,
          title: t('safety.write.waitingTitle'),
          message: t(`safety.${action}.waiting`),
        }
      : {
          icon: isBlocked ? Ban : UserRoundCheck,
          title: t(`safety.${action}.title`, { name }),
          message: t(`safety.${action}.message`),
          children: isBlocked && <BlockEffects />,
        };

  return (
    <ConfirmDialog
      {...content}
      isOpen={isOpen}
      confirmLabel={t(`safety.${action}.confirm`)}
      confirmVariant={isBlocked ? 'destructive' : 'primary'}
      cancelLabel={t(isWaiting ? 'common.close' : 'common.cancel')}
      isBusy={isWaiting}
      error={errorMessage}
      onConfirm={submitBlock}
      onClose={closeDialog}
    />
  );
}
