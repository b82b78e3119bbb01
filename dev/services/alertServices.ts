import { Asset } from 'expo-asset';

import { deviceVisibility } from '@/root/services/appVisibility';
import type { AlertServices } from '@/shared/services/alertServices';
import type { AppVisibility } from '@/shared/services/appVisibility';

import { createPreviewNotifier, usePreviewNotifications } from '../fakes/previewNotifier';

/** Reports a permission change as a return from the system settings. */
const previewVisibility: AppVisibility = {
  isVisible: deviceVisibility.isVisible,
  subscribe(listener) {
    const unsubscribeFromPage = deviceVisibility.subscribe(listener);
    const unsubscribeFromPanel = usePreviewNotifications.subscribe((state, previous) => {
      if (state.outcome !== previous.outcome) listener(true);
    });
    return () => {
      unsubscribeFromPage();
      unsubscribeFromPanel();
    };
  },
};

function playPreviewChime(): void {
  const { uri } = Asset.fromModule(require('../../assets/sounds/chime.wav'));
  // A browser refuses playback until the user has interacted with the page.
  new Audio(uri).play().catch(() => undefined);
}

export function createDevAlertServices(isPreview: boolean): AlertServices {
  if (isPreview) {
    return {
      notifier: createPreviewNotifier(),
      appVisibility: previewVisibility,
      playChime: playPreviewChime,
    };
  }
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it loads native modules
  const device: typeof import('@/root/services/alertServices') = require('@/root/services/alertServices');
  return device.createAlertServices();
}
