import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type Permission,
  type PermissionStatus as NativePermissionStatus,
} from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionStatus } from '../types';

const STATUSES: Record<NativePermissionStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'denied',
  unavailable: 'denied',
};

/** Returns null for Android's photo picker, which requires no permission. */
function getNativePermission(name: PermissionName): Permission | null {
  if (Platform.OS === 'android') {
    return name === 'camera' ? PERMISSIONS.ANDROID.CAMERA : null;
  }
  return name === 'camera'
    ? PERMISSIONS.IOS.CAMERA
    : PERMISSIONS.IOS.PHOTO_LIBRARY;
}

export function createPermissions(): Permissions {
  // Android's check() never returns "blocked". Without this set, a denied
  // permission would become requestable again each time the app resumes.
  const deniedNames = new Set<PermissionName>();

  return {
    async checkPermission(name) {
      const permission = getNativePermission(name);
      const status = permission ? STATUSES[await check(permission)] : 'granted';
      return status === 'requestable' && deniedNames.has(name)
        ? 'denied'
        : status;
    },

    async requestPermission(name) {
      const permission = getNativePermission(name);
      if (!permission || STATUSES[await request(permission)] === 'granted') {
        return 'granted';
      }
      deniedNames.add(name);
      return 'denied';
    },

    async openSettings() {
      // The member can select "Ask every time", which makes a permission requestable.
      deniedNames.clear();
      await openSettings('application');
    },
  };
}
