import type { Services } from '@/shared/services/services';

import { createAlertServices } from './alertServices';
import { createCoreServices } from './coreServices';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { createFileServices } from './fileServices';
import { playDeviceHaptic } from './haptics';
import { createDeviceLayoutDirection } from './layoutDirection';
import { createUpgradeServices } from './upgradeServices';
import { createWidgetServices } from './widgetServices';

export function createProductionServices(): Services {
  return {
    ...createCoreServices(),
    ...createAlertServices(),
    ...createWidgetServices(),
    ...createUpgradeServices(),
    ...createFileServices(),
    playHaptic: playDeviceHaptic,
    layoutDirection: createDeviceLayoutDirection(),
    DateTimePicker: DeviceDateTimePicker,
  };
}
