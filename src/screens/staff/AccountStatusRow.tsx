import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errors';
import type { StaffAccount } from '../../api/schema.generated';
import {
  useChangeAccountStatusMutation,
  type StatusAction,
} from '../../api/staffAccountsApi';
import SettingsRow from '../../components/SettingsRow';
import DecisionDialog, { DECISION_ICONS } from './DecisionDialog';

type Props = { account: StaffAccount; onChanged(account: StaffAccount): void };

export default function AccountStatusRow({ account, onChanged }: Props) {
  const { t } = useTranslation();
  const [changeAccountStatus, change] = useChangeAccountStatusMutation();
  const [isOpen, setIsOpen] = useState(false);
  // Fixed when the dialog opens, so that a refetch cannot reverse what it confirms.
  const [action, setAction] = useState<StatusAction>('block');
  const availableAction = account.status === 'blocked' ? 'unblock' : 'block';

  function openDialog() {
    change.reset();
    setAction(availableAction);
    setIsOpen(true);
  }

  async function confirmChange() {
    const { data } = await changeAccountStatus({ userId: account.id, action });
    if (data) {
      setIsOpen(false);
      onChanged(data);
    }
  }

  return (
    <>
      <SettingsRow
        icon={DECISION_ICONS[availableAction]}
        label={t(`staff.${availableAction}.open`)}
        isDestructive={availableAction === 'block'}
        onPress={openDialog}
      />
      <DecisionDialog
        decision={action}
        isOpen={isOpen}
        isBusy={change.isLoading}
        error={change.error && getErrorMessage(change.error)}
        onConfirm={confirmChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
