import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import type { LayoutDirectionService } from '../types';

export const layoutDirection: LayoutDirectionService = {
  getDirection() {
    return I18nManager.isRTL ? 'rtl' : 'ltr';
  },

  async restartWithDirection(direction) {
    const isRightToLeft = direction === 'rtl';
    // forceRTL(false) alone leaves the layout right-to-left when the device language is.
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    await reloadAppAsync(`Layout direction changed to ${direction}`);
  },
};
