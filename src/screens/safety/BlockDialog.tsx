import Ban from 'lucide-react-native/icons/ban';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog';
import { useOutboxActions } from '../../hooks/useOutbox';
import { showSuccessToast } from '../../utils/toast';
import BlockEffects from './BlockEffects';
import BlockStatusNote from './BlockStatusNote';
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

  return (
    <ConfirmDialog
      isOpen={isOpen}
      icon={isBlocked ? Ban : UserRoundCheck}
      title={t(`safety.${action}.title`, { name })}
      message={t(`safety.${action}.message`)}
      confirmLabel={t(`safety.${action}.confirm`)}
      isDestructive={isBlocked}
      cancelLabel={t(isWaiting ? 'common.close' : 'common.cancel')}
      isBusy={isWaiting}
      error={errorMessage}
      onConfirm={submitBlock}
      onClose={closeDialog}
    >
      {status === 'delayed' ? (
        <BlockStatusNote profileId={profileId} isFullBleed={false} />
      ) : (
        isBlocked && <BlockEffects />
      )}
    </ConfirmDialog>
  );
}
