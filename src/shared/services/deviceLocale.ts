import type { DeviceDefaults } from '@/domain/schemas/settings';

export interface DeviceLocale extends DeviceDefaults {
  uses24HourClock: boolean;
}
