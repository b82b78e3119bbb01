import { Platform } from 'react-native';

import { createCoreServices } from '@/root/services/coreServices';
import { DeviceDateTimePicker } from '@/root/services/DeviceDateTimePicker';
import { playDeviceHaptic } from '@/root/services/haptics';
import { createDeviceLayoutDirection } from '@/root/services/layoutDirection';
import type { Services } from '@/shared/services/services';

import { createDevAlertServices } from './alertServices';
import { createDevFileServices } from './fileServices';
import { createDevWidgetServices } from './widgetServices';
import { createOffsetClock } from '../fakes/clock';
import { PreviewDateTimePicker } from '../fakes/PreviewDateTimePicker';
import { createPreviewDirection } from '../fakes/previewDirection';
import { createSwitchableStorage } from '../fakes/storage';
import { fakeUpgradeServices } from '../fakes/upgradeServices';

export function createDevServices(): Services {
  const isPreview = Platform.OS === 'web';
  const deviceServices = createCoreServices();
  const coreServices = {
    ...deviceServices,
    clock: createOffsetClock(deviceServices.clock),
    storage: createSwitchableStorage(deviceServices.storage),
  };
  return {
    ...coreServices,
    ...createDevAlertServices(isPreview),
    ...createDevWidgetServices(isPreview),
    ...fakeUpgradeServices,
    ...createDevFileServices(isPreview),
    playHaptic: isPreview ? () => undefined : playDeviceHaptic,
    layoutDirection: isPreview ? createPreviewDirection() : createDeviceLayoutDirection(),
    DateTimePicker: isPreview ? PreviewDateTimePicker : DeviceDateTimePicker,
  };
}
