import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales, Weekday } from 'expo-localization';

import { LANGUAGES } from '@/domain/schemas/settings';
import type { DeviceLocale } from '@/shared/services/deviceLocale';
import { subscribeToForeground } from '@/shared/services/foreground';
import type { CoreServices } from '@/shared/services/services';

function toFirstWeekday(weekday: Weekday | null): DeviceLocale['firstWeekday'] {
  if (weekday === Weekday.SATURDAY) return 6;
  return weekday === Weekday.SUNDAY ? 0 : 1;
}

function getDeviceLocale(): DeviceLocale {
  const [calendar] = getCalendars();
  const supportedLanguages = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return {
    lang: supportedLanguages[0] ?? 'en',
    firstWeekday: toFirstWeekday(calendar.firstWeekday),
    uses24HourClock: calendar.uses24hourClock ?? true,
  };
}

export function createCoreServices(): CoreServices {
  return {
    storage: AsyncStorage,
    clock: { getNowMs: () => Date.now(), subscribe: subscribeToForeground },
    createId: randomUUID,
    getDeviceLocale,
  };
}
