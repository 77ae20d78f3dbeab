import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog';
import SwitchRow from '../../components/SwitchRow';
import WriteStatusNote from '../safety/WriteStatusNote';
import { usePrivacySetting } from './usePrivacySetting';

export default function GuardianChatAccessSwitch() {
  const { t } = useTranslation();
  const { value, setValue, write } = usePrivacySetting('guardianChatAccess');
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);

  // Allowing access discloses the history and leaves a permanent notice, so it is confirmed first.
  function changeAccess(isAllowed: boolean) {
    if (isAllowed) {
      setIsConfirmationOpen(true);
    } else {
      setValue(false);
    }
  }

  function allowAccess() {
    setValue(true);
    setIsConfirmationOpen(false);
  }

  return (
    <>
      <SwitchRow
        icon={UsersRound}
        title={t('privacy.guardianChatAccess.title')}
        description={t('privacy.guardianChatAccess.description')}
        value={value}
        onChange={changeAccess}
      />
      <WriteStatusNote write={write} />
      <ConfirmDialog
        isOpen={isConfirmationOpen}
        icon={UsersRound}
        title={t('privacy.guardianChatAccess.confirmTitle')}
        message={t('privacy.guardianChatAccess.confirmMessage')}
        confirmLabel={t('privacy.guardianChatAccess.confirm')}
        onConfirm={allowAccess}
        onClose={() => setIsConfirmationOpen(false)}
      />
    </>
  );
}
