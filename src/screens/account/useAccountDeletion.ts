import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAccountMutation } from '../../api/accountApi';
import { getErrorMessage, hasErrorCode } from '../../api/errors';
import { useSession } from '../../hooks/useSession';
import { showErrorToast } from '../../utils/toast';
import { AccountClosureContext } from './AccountClosureProvider';

export function useAccountDeletion() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const setIsClosed = use(AccountClosureContext);
  const [sendRequest, { error, isLoading }] = useDeleteAccountMutation();

  // The revoked socket can sign the phone out before the response, so this may outlive its screen.
  async function deleteAccount() {
    const result = await sendRequest();
    if (result.error === undefined) {
      setIsClosed(true);
      await signOut();
    } else if (hasErrorCode(result.error, 'invalid_session')) {
      showErrorToast(t('account.deletion.unconfirmed'));
    }
  }

  return {
    deleteAccount,
    isDeleting: isLoading,
    errorMessage: error && getErrorMessage(error),
  };
}
