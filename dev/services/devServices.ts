import { createCoreServices } from '@/root/services/coreServices';
import { DeviceDateTimePicker } from '@/root/services/DeviceDateTimePicker';
import { playDeviceHaptic } from '@/root/services/haptics';
import { createDeviceLayoutDirection } from '@/root/services/layoutDirection';
import type { Services } from '@/shared/services/services';
import { Platform } from 'react-native';

import { createDevAlertServices } from './alertServices';
import { createDevFileServices } from './fileServices';
import { createDevUpgradeServices } from './upgradeServices';
import { createDevWidgetServices } from './widgetServices';
import { createOffsetClock } from '../fakes/clock';
import { PreviewDateTimePicker } from '../fakes/PreviewDateTimePicker';
import { createPreviewDirection } from '../fakes/previewDirection';
import { createSwitchableStorage } from '../fakes/storage';

export function createDevServices(): Services {
  const isPreview = Platform.OS === 'web';
  const deviceServices = createCoreServices();
  const coreServices = {
    ...deviceServices,
    clock: createOffsetClock(deviceServices.clock),
    storage: createSwitchableStorage(deviceServices.storage),
  };
  const environment = { ...coreServices, isPreview };
  return {
    ...coreServices,
    ...createDevAlertServices(environment),
    ...createDevWidgetServices(environment),
    ...createDevUpgradeServices(environment),
    ...createDevFileServices(environment),
    playHaptic: isPreview ? () => undefined : playDeviceHaptic,
    layoutDirection: isPreview ? createPreviewDirection() : createDeviceLayoutDirection(),
    DateTimePicker: isPreview ? PreviewDateTimePicker : DeviceDateTimePicker,
  };
}
