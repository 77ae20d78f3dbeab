import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { usePushService } from '../../hooks/usePushService';
import { useServices } from '../../services/ServicesContext';

/** Renders nothing while push messages can arrive. */
export default function PushStatusBanner() {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const push = usePushService();
  const isAppActive = useIsAppActive();
  const [isDenied, setIsDenied] = useState(false);

  // The member can change the permission in the system settings while the app is in the background.
  useEffect(() => {
    if (isAppActive) {
      push?.register().then(pushToken => setIsDenied(pushToken === null));
    }
  }, [isAppActive, push]);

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
  return null;
}
