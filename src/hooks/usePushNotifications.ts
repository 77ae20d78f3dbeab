import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useCallback, useEffect, useRef } from 'react';
import { notificationsApi } from '../api/notificationsApi';
import { showNotificationToast } from '../utils/toast';
import { useAppDispatch } from './useAppStore';
import { useMe } from './useMe';
import { usePushService } from './usePushService';
import { useRefetchOnReconnect } from './useRefetchOnReconnect';

const { registerPushToken } = notificationsApi.endpoints;

/** Stores the device's push token on the server, and shows the messages that arrive while the app is open. */
export function usePushNotifications(): void {
  const dispatch = useAppDispatch();
  const navigation = use(NavigationContainerRefContext);
  const push = usePushService();
  const { profile, user } = useMe();
  const storedTokenRef = useRef<string>(null);
  // The permission prompt waits until there is something to be notified about.
  const canBeNotified =
    user.status === 'active' &&
    (user.role === 'guardian' ||
      (profile !== null && profile.verification !== 'none'));

  const storeToken = useCallback(async () => {
    const pushToken = canBeNotified ? await push?.register() : null;
    if (pushToken && pushToken !== storedTokenRef.current) {
      storedTokenRef.current = pushToken;
      const { error } = await dispatch(
        registerPushToken.initiate({ pushToken }, { track: false }),
      );
      if (error) {
        storedTokenRef.current = null;
      }
    }
  }, [canBeNotified, dispatch, push]);

  useEffect(() => {
    storeToken();
  }, [storeToken]);
  // Covers a start without a network, and a permission granted in the system settings.
  useRefetchOnReconnect(storeToken);

  useEffect(
    () =>
      push?.onMessage(({ body, notificationId }) => {
        const isChatMessage = notificationId === null;
        if (!isChatMessage || navigation?.getCurrentRoute()?.name !== 'Chat') {
          showNotificationToast(body);
        }
      }),
    [navigation, push],
  );
}
