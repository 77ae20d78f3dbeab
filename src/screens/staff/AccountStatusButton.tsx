import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errors';
import type { StaffAccount } from '../../api/schema.generated';
import {
  useChangeAccountStatusMutation,
  type StatusAction,
} from '../../api/staffAccountsApi';
import Button from '../../components/Button';
import { showSuccessToast } from '../../utils/toast';
import AccountStatusDialog from './AccountStatusDialog';

type Props = { account: StaffAccount; onChanged(account: StaffAccount): void };

export default function AccountStatusButton({ account, onChanged }: Props) {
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
      showSuccessToast(t(`staff.${action}.done`));
      onChanged(data);
    }
  }

  return (
    <>
      <Button
        label={t(`staff.${availableAction}.open`)}
        variant={availableAction === 'block' ? 'destructive' : 'success'}
        onPress={openDialog}
      />
      <AccountStatusDialog
        action={action}
        isOpen={isOpen}
        isBusy={change.isLoading}
        error={change.error && getErrorMessage(change.error)}
        onConfirm={confirmChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
