import type { KeyValueStorage } from '@/shared/storage/keyValueStorage';

import type { AlertServices } from './alertServices';
import type { Clock } from './clock';
import type { DateTimePickerComponent } from './dateTimePicker';
import type { DeviceLocale } from './deviceLocale';
import type { FileServices } from './fileServices';
import type { HapticKind } from './haptics';
import type { LayoutDirection } from './layoutDirection';
import type { UpgradeServices } from './upgradeServices';
import type { WidgetServices } from './widgetServices';

/** The services that the store needs. */
export interface CoreServices {
  storage: KeyValueStorage;
  clock: Clock;
  createId: () => string;
  getDeviceLocale: () => DeviceLocale;
}

/** Everything that touches the device. An entry point builds one and passes it to the root. */
export interface Services
  extends CoreServices, AlertServices, WidgetServices, UpgradeServices, FileServices {
  playHaptic: (kind: HapticKind) => void;
  layoutDirection: LayoutDirection;
  DateTimePicker: DateTimePickerComponent;
}
