import type { AlertServices } from '@/shared/services/alertServices';

import { deviceVisibility } from './appVisibility';
import { createChimePlayback } from './chime';
import { createNotifeeNotifier } from './notifee/notifeeNotifier';

export function createAlertServices(): AlertServices {
  return {
    notifier: createNotifeeNotifier(),
    appVisibility: deviceVisibility,
    playChime: createChimePlayback(),
  };
}
