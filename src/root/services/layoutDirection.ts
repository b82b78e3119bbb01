import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { LayoutDirection } from '@/shared/services/layoutDirection';

export function createDeviceLayoutDirection(): LayoutDirection {
  return {
    isRtl: I18nManager.isRTL,
    setNextDirection(isRtl) {
      I18nManager.allowRTL(isRtl);
      I18nManager.forceRTL(isRtl);
    },
    restartApp: () => reloadAppAsync('Layout direction changed'),
  };
}
