import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetGuardianLinksQuery } from '../../api/guardianLinksApi';
import ConfirmDialog from '../../components/ConfirmDialog';
import SwitchRow from '../../components/SwitchRow';
import WriteStatusNote from '../safety/WriteStatusNote';
import { usePrivacySetting } from './usePrivacySetting';

export default function GuardianChatAccessSwitch() {
  const { t } = useTranslation();
  const { value, setValue, write } = usePrivacySetting('guardianChatAccess');
  const { data: links } = useGetGuardianLinksQuery();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const isUnavailable = !value && links?.guardians.length === 0;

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
        description={t(
          isUnavailable
            ? 'privacy.guardianChatAccess.withoutGuardian'
            : 'privacy.guardianChatAccess.description',
        )}
        value={value}
        isDisabled={isUnavailable}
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
