import { canUseReminders, canUseTheme } from '@/domain/freeLimits';
import type { Preferences } from '@/domain/schemas/settings';

import type { Dispatcher } from '../dispatcher';

export function createSettingsActions({ dispatch }: Dispatcher) {
  return {
    updateSettings: (changes: Partial<Preferences>) =>
      dispatch((data) => {
        if (changes.theme && !canUseTheme(data.settings, changes.theme)) return 'themes';
        if (changes.remindersOn && !canUseReminders(data.settings)) return 'reminders';
        return { ...data, settings: { ...data.settings, ...changes } };
      }),

    /** Caches a successful reply of the app store. */
    recordProStatus: (isPro: boolean) =>
      dispatch((data, { nowMs }) => ({
        ...data,
        settings: { ...data.settings, isPro, proCheckedAt: nowMs },
      })),
  };
}
