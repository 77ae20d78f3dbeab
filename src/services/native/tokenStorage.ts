import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStorage } from '../types';

const KEYCHAIN_SERVICE = 'app.baytain.session';
const KEYCHAIN_ACCOUNT = 'token';

// iOS keeps keychain items after an uninstall but deletes AsyncStorage, so a
// token without this marker belongs to a previous installation.
const INSTALL_MARKER_KEY = 'installMarker';

async function getToken(): Promise<string | null> {
  if ((await AsyncStorage.getItem(INSTALL_MARKER_KEY)) === null) {
    await deleteToken();
    return null;
  }
  const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
  return credentials ? credentials.password : null;
}

async function setToken(token: string): Promise<void> {
  await setGenericPassword(KEYCHAIN_ACCOUNT, token, {
    service: KEYCHAIN_SERVICE,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
}

async function deleteToken(): Promise<void> {
  await resetGenericPassword({ service: KEYCHAIN_SERVICE });
}

export const tokenStorage: TokenStorage = { getToken, setToken, deleteToken };
