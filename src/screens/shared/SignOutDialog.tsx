import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { useEndSessionMutation } from '../../api/authApi';
import Banner from '../../components/Banner';
import ConfirmDialog from '../../components/ConfirmDialog';
import { useSession } from '../../hooks/useSession';
import { useUnsentItemCount } from '../../hooks/useUnsentItemCount';

/** After this delay the phone signs out, while the revocation request continues. */
const REVOCATION_TIMEOUT_MS = 3000;

type Props = { isOpen: boolean; onClose: () => void };

export default function SignOutDialog({ isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const unsentItemCount = useUnsentItemCount();
  const [endSession, { isUninitialized }] = useEndSessionMutation();
  const isSigningOut = !isUninitialized;

  async function confirmSignOut() {
    await new Promise<void>(resolve => {
      const timer = setTimeout(resolve, REVOCATION_TIMEOUT_MS);
      endSession().then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
    await signOut();
  }

  function closeUnlessSigningOut() {
    if (!isSigningOut) {
      onClose();
    }
  }

  return (
    <ConfirmDialog
      isOpen={isOpen}
      icon={LogOut}
      title={t('settings.signOutDialog.title')}
      message={
        unsentItemCount > 0 ? undefined : t('settings.signOutDialog.message')
      }
      confirmLabel={t('settings.signOut')}
      isBusy={isSigningOut}
      onConfirm={confirmSignOut}
      onClose={closeUnlessSigningOut}
    >
      {unsentItemCount > 0 && (
        <Banner
          tone="warning"
          message={t('settings.signOutDialog.unsentItems', {
            count: unsentItemCount,
          })}
        />
      )}
    </ConfirmDialog>
  );
}
