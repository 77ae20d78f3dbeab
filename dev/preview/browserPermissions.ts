import type { Permissions } from '../../src/services/types';
import { showErrorToast } from '../../src/utils/toast';

/** A file input needs no permission, so `photoLibrary` is always granted. */
export const browserPermissions: Permissions = {
  async checkPermission(name) {
    if (name === 'photoLibrary') {
      return 'granted';
    }
    const { state } = await navigator.permissions.query({ name });
    return state === 'granted' ? 'granted' : 'denied';
  },

  async requestPermission(name) {
    if (name === 'photoLibrary') {
      return 'granted';
    }
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ video: true });
      stream.getTracks().forEach(track => track.stop());
      return 'granted';
    } catch {
      return 'denied';
    }
  },

  async openSettings() {
    showErrorToast("Allow the camera in this browser's site settings.");
  },
};
