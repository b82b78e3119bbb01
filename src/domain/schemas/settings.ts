import * as z from 'zod/mini';

import {
  countSchema,
  createIntegerSchema,
  energySchema,
  hexColorSchema,
  minuteOfDaySchema,
  timestampSchema,
} from './fields';
import { presetSchema } from './session';

export const LANGUAGES = ['en', 'fr', 'ar'] as const;
export const WORKING_STYLES = ['finisher', 'deep', 'consistency'] as const;
export const DAY_START_RANGE = { min: 0, max: 6 };
export const LONG_BREAK_INTERVAL_RANGE = { min: 2, max: 8 };
export const LONG_BREAK_RANGE = { min: 5, max: 60 };

export const settingsSchema = z.object({
  workingStyle: z.enum(WORKING_STYLES),
  /** A theme id, or `custom` for `customAccent`. An unknown id shows the default theme. */
  theme: z.string(),
  customAccent: z.nullable(hexColorSchema),
  dark: z.enum(['system', 'light', 'dark']),
  lang: z.enum(LANGUAGES),
  /** The digit set of the Arabic interface. */
  arabicDigits: z.enum(['arabicIndic', 'latin']),
  timeFormat: z.enum(['system', '12h', '24h']),
  quietHoursOn: z.boolean(),
  quietStart: minuteOfDaySchema,
  quietEnd: minuteOfDaySchema,
  remindersOn: z.boolean(),
  /** The reminder time until the history shows a usual focus hour. */
  reminderMinute: minuteOfDaySchema,
  longBreakOn: z.boolean(),
  longBreakInterval: createIntegerSchema(LONG_BREAK_INTERVAL_RANGE),
  longBreakMin: createIntegerSchema(LONG_BREAK_RANGE),
  autoStartOn: z.boolean(),
  keepAwakeOn: z.boolean(),
  soundOn: z.boolean(),
  hapticsOn: z.boolean(),
  dayStartHour: createIntegerSchema(DAY_START_RANGE),
  /** The first day of the week: 6 is Saturday, 0 Sunday and 1 Monday. */
  firstWeekday: z.literal([6, 0, 1]),
  lastPreset: presetSchema,
  lastEnergy: energySchema,
  hasSeenNotificationExplanation: z.boolean(),
  /** The sequence number that the next valid start link carries. Opening that link increments it. */
  startLinkSequence: countSchema,
  isPro: z.boolean(),
  proCheckedAt: z.nullable(timestampSchema),
});

export type Settings = z.infer<typeof settingsSchema>;
export type LanguageCode = Settings['lang'];
export type WorkingStyle = Settings['workingStyle'];
/** The settings that the user may change. Only a store reply changes the upgraded status. */
export type Preferences = Omit<Settings, 'isPro' | 'proCheckedAt'>;
export type DeviceDefaults = Pick<Settings, 'lang' | 'firstWeekday'>;

export function createDefaultSettings({ lang, firstWeekday }: DeviceDefaults): Settings {
  return {
    workingStyle: 'finisher',
    theme: 'cobalt',
    customAccent: null,
    dark: 'system',
    lang,
    arabicDigits: 'arabicIndic',
    timeFormat: 'system',
    quietHoursOn: false,
    quietStart: 22 * 60,
    quietEnd: 7 * 60,
    remindersOn: false,
    reminderMinute: 9 * 60,
    longBreakOn: false,
    longBreakInterval: 4,
    longBreakMin: 15,
    autoStartOn: false,
    keepAwakeOn: false,
    soundOn: true,
    hapticsOn: true,
    dayStartHour: 0,
    firstWeekday,
    lastPreset: { focusMin: 25, breakMin: 5 },
    lastEnergy: 'medium',
    hasSeenNotificationExplanation: false,
    startLinkSequence: 0,
    isPro: false,
    proCheckedAt: null,
  };
}
