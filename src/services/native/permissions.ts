import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type Permission,
} from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionStatus } from '../types';

/** Returns null for Android's photo picker, which requires no permission. */
function getNativePermission(name: PermissionName): Permission | null {
  if (Platform.OS === 'android') {
    return name === 'camera' ? PERMISSIONS.ANDROID.CAMERA : null;
  }
  return name === 'camera'
    ? PERMISSIONS.IOS.CAMERA
    : PERMISSIONS.IOS.PHOTO_LIBRARY;
}

async function getStatus(
  name: PermissionName,
  getNativeStatus: typeof check,
): Promise<PermissionStatus> {
  const permission = getNativePermission(name);
  const status = permission ? await getNativeStatus(permission) : 'granted';
  return status === 'granted' || status === 'limited' ? 'granted' : 'denied';
}

export const permissions: Permissions = {
  checkPermission: name => getStatus(name, check),
  requestPermission: name => getStatus(name, request),
  openSettings: () => openSettings('application'),
};
