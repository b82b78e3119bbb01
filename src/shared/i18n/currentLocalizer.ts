import type { Runtime } from '@/shared/store/runtime';

import { createLocalizer, type Localizer } from './localizer';

const localizersByKey = new Map<string, Localizer>();

/**
 * Returns the localizer for the current settings, for code outside a render. It is cached,
 * because the store's subscribers need one after every change.
 */
export function getCurrentLocalizer({ store, services }: Runtime): Localizer {
  const { settings } = store.getState().data;
  const { uses24HourClock } = services.getDeviceLocale();
  const key = [settings.lang, settings.arabicDigits, settings.timeFormat, uses24HourClock].join();
  const localizer = localizersByKey.get(key) ?? createLocalizer(settings, uses24HourClock);
  localizersByKey.set(key, localizer);
  return localizer;
}
