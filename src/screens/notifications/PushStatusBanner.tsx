import BellOff from 'lucide-react-native/icons/bell-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import { usePushService } from '../../hooks/usePushService';
import { useRefetchOnReconnect } from '../../hooks/useRefetchOnReconnect';
import { useServices } from '../../services/ServicesContext';

export default function PushStatusBanner() {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const push = usePushService();
  const [isDenied, setIsDenied] = useState(false);

  const checkPermission = useCallback(
    async () => setIsDenied((await push?.register()) === null),
    [push],
  );
  useEffect(() => {
    checkPermission();
  }, [checkPermission]);
  // Returning from the system settings counts as a reconnection.
  useRefetchOnReconnect(checkPermission);

  if (push === undefined) {
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        title={t('notifications.settings.unavailable.title')}
        message={t('notifications.settings.unavailable.message')}
      />
    );
  }
  if (isDenied) {
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        title={t('notifications.settings.denied.title')}
        message={t('notifications.settings.denied.message')}
        action={{
          label: t('common.openSettings'),
          onPress: permissions.openSettings,
        }}
      />
    );
  }
  return (
    <Banner
      icon={ShieldCheck}
      title={t('notifications.settings.privacy.title')}
      message={t('notifications.settings.privacy.message')}
    />
  );
}
