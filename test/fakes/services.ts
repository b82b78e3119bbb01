import { createFakeAlertServices } from './alertServices';
import { createFakeClock } from './clock';
import { FakeDateTimePicker } from './DateTimePicker';
import { createFakeFileServices } from './fileServices';
import { FakeStorage } from './storage';
import { createFakeUpgradeServices } from './upgradeServices';
import { createFakeWidgetServices } from './widgetServices';
import { createTestId, NOW_MS, TEST_DEVICE_LOCALE } from '../builders';

export function createFakeServices() {
  return {
    storage: new FakeStorage(),
    clock: createFakeClock(NOW_MS),
    createId: createTestId,
    getDeviceLocale: () => TEST_DEVICE_LOCALE,
    playHaptic: jest.fn(),
    layoutDirection: {
      isRtl: false,
      setNextDirection: jest.fn(),
      restartApp: jest.fn(async () => undefined),
    },
    DateTimePicker: FakeDateTimePicker,
    ...createFakeAlertServices(),
    ...createFakeWidgetServices(),
    ...createFakeUpgradeServices(),
    ...createFakeFileServices(),
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
