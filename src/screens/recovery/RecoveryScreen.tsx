import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { purgeStoredState } from 'redux-persist';
import errorIllustration from '../../assets/images/illustrations/error.webp';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import Screen from '../../components/Screen';
import StatusView from '../../components/StatusView';
import { useServices } from '../../services/ServicesContext';
import { cachePersistConfig } from '../../store/cache/cachePersistence';

type Props = { onRestart: () => void };

export default function RecoveryScreen({ onRestart }: Props) {
  const { t } = useTranslation();
  const { push, tokenStorage } = useServices();
  const [isSignOutDialogOpen, setIsSignOutDialogOpen] = useState(false);

  // A cached response can be the cause of the error. The outbox is kept.
  function restartWithoutCache() {
    purgeStoredState(cachePersistConfig).finally(onRestart);
  }

  function restartSignedOut() {
    push?.unregister();
    tokenStorage.deleteToken().finally(onRestart);
  }

  return (
    <Screen gutter="none">
      <StatusView
        illustration={errorIllustration}
        title={t('errors.recovery.title')}
        message={t('errors.recovery.message')}
        action={{
          label: t('errors.recovery.restart'),
          onPress: restartWithoutCache,
        }}
      >
        <Button
          variant="text"
          label={t('errors.recovery.signOut')}
          onPress={() => setIsSignOutDialogOpen(true)}
        />
      </StatusView>
      <ConfirmDialog
        isOpen={isSignOutDialogOpen}
        icon={LogOut}
        confirmVariant="destructive"
        title={t('errors.recovery.signOutTitle')}
        message={t('errors.recovery.signOutMessage')}
        confirmLabel={t('errors.recovery.signOut')}
        onConfirm={restartSignedOut}
        onClose={() => setIsSignOutDialogOpen(false)}
      />
    </Screen>
  );
}
