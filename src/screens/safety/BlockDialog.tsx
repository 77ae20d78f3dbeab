import Ban from 'lucide-react-native/icons/ban';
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

/** Stays open until the write is applied or delayed; BlockStatusNote then shows a delayed one. */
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

  const handleStatusChange = useEffectEvent(() => {
    if (status === 'applied') {
      showSuccessToast(t(`safety.${action}.applied`, { name }));
    }
    if (status === 'applied' || status === 'delayed') {
      closeDialog();
    }
  });
  useEffect(() => handleStatusChange(), [status]);

  return (
    <ConfirmDialog
      isOpen={isOpen}
      icon={isBlocked ? Ban : UserRoundCheck}
      title={t(`safety.${action}.title`, { name })}
      message={t(`safety.${action}.message`)}
      confirmLabel={t(`safety.${action}.confirm`)}
      isDestructive={isBlocked}
      isBusy={status === 'sending'}
      error={errorMessage}
      onConfirm={submitBlock}
      onClose={closeDialog}
    >
      {isBlocked && <BlockEffects />}
    </ConfirmDialog>
  );
}
