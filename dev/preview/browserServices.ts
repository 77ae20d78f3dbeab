import type { Services } from '../../src/services/types';
import { showSuccessToast } from '../../src/utils/toast';
import BrowserBlurView from './BrowserBlurView';
import BrowserCameraView from './BrowserCameraView';
import BrowserDatePicker from './BrowserDatePicker';
import { pickImage } from './browserImages';
import { browserPermissions } from './browserPermissions';

const TOKEN_KEY = 'baytain.token';
const DIRECTION_KEY = 'baytain.layoutDirection';

export function createBrowserServices(apiUrl: string): Services {
  const direction =
    localStorage.getItem(DIRECTION_KEY) === 'rtl' ? 'rtl' : 'ltr';

  return {
    apiUrl,
    tokenStorage: {
      getToken: async () => localStorage.getItem(TOKEN_KEY),
      setToken: async token => localStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
    CameraView: BrowserCameraView,
    imagePicker: { pickImage },
    deleteLocalImage: async image => URL.revokeObjectURL(image.uri),
    permissions: browserPermissions,
    DatePicker: BrowserDatePicker,
    BlurView: BrowserBlurView,
    async shareText(text) {
      await navigator.clipboard.writeText(text);
      showSuccessToast('Copied. A phone opens its share sheet here.');
    },
    // A browser cannot prevent screen capture.
    screenCapture: {
      preventCapture: async () => {},
      allowCapture: async () => {},
    },
    layoutDirection: {
      getDirection: () => direction,
      async restartWithDirection(nextDirection) {
        localStorage.setItem(DIRECTION_KEY, nextDirection);
        window.location.reload();
      },
    },
  };
}
