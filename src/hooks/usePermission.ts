import { useEffect, useState } from 'react';
import { useServices } from '../services/ServicesContext';
import type { PermissionName } from '../services/types';
import { useIsAppActive } from './useIsAppActive';

type Permission = {
  /** True from a denied request until the member grants access. */
  isDenied: boolean;
  /** Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
};

export function usePermission(name: PermissionName): Permission {
  const { permissions } = useServices();
  const isAppActive = useIsAppActive();
  const [isDenied, setIsDenied] = useState(false);

  // The member can grant access in the system settings while the app is in the background.
  useEffect(() => {
    if (isAppActive && isDenied) {
      permissions
        .checkPermission(name)
        .then(status => setIsDenied(status !== 'granted'));
    }
  }, [isAppActive, isDenied, name, permissions]);

  async function requestPermission() {
    const isGranted = (await permissions.requestPermission(name)) === 'granted';
    setIsDenied(!isGranted);
    return isGranted;
  }

  return { isDenied, requestPermission };
}
