import type { Preset } from '../schemas/session';

export const PRESET_NAMES = ['classic', 'steady', 'deep'] as const;
export type PresetName = (typeof PRESET_NAMES)[number];

export const POMODORO_PRESETS: Record<PresetName, Preset> = {
  classic: { focusMin: 25, breakMin: 5 },
  steady: { focusMin: 50, breakMin: 10 },
  deep: { focusMin: 90, breakMin: 30 },
};

export function findPresetName({ focusMin, breakMin }: Preset): PresetName | undefined {
  return PRESET_NAMES.find(
    (name) =>
      POMODORO_PRESETS[name].focusMin === focusMin && POMODORO_PRESETS[name].breakMin === breakMin,
  );
}
