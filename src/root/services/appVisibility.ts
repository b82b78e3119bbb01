import { AppState } from 'react-native';

import type { AppVisibility } from '@/shared/services/appVisibility';

/** iOS applies a notification's foreground options to an `inactive` app too. */
function isVisible(): boolean {
  return AppState.currentState === 'active' || AppState.currentState === 'inactive';
}

export const deviceVisibility: AppVisibility = {
  isVisible,
  subscribe(listener) {
    let wasVisible = isVisible();
    const subscription = AppState.addEventListener('change', () => {
      if (isVisible() === wasVisible) return;
      wasVisible = isVisible();
      listener(wasVisible);
    });
    return () => subscription.remove();
  },
};
