import { useState } from 'react';

import { createNumberFieldSchema } from '@/domain/schemas/fields';
import { BREAK_RANGE, FOCUS_RANGE, type Preset } from '@/domain/schemas/session';
import { findPresetName, POMODORO_PRESETS, type PresetName } from '@/domain/timer/presets';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';

const focusFieldSchema = createNumberFieldSchema(FOCUS_RANGE);
const breakFieldSchema = createNumberFieldSchema(BREAK_RANGE);

/** Holds the state of a `PresetPicker`. `preset` is null while a custom length is invalid. */
export function usePresetDraft(initialPreset: Preset) {
  const { t, formatNumber } = useLocalizer();
  const [choice, setChoice] = useState<PresetName | 'custom'>(
    findPresetName(initialPreset) ?? 'custom',
  );
  const [focusText, setFocusText] = useState(formatNumber(initialPreset.focusMin));
  const [breakText, setBreakText] = useState(formatNumber(initialPreset.breakMin));
  const focusMin = focusFieldSchema.safeParse(focusText).data;
  const breakMin = breakFieldSchema.safeParse(breakText).data;
  const customPreset =
    focusMin !== undefined && breakMin !== undefined ? { focusMin, breakMin } : null;

  return {
    choice,
    setChoice,
    preset: choice === 'custom' ? customPreset : POMODORO_PRESETS[choice],
    focusField: {
      value: focusText,
      onChangeText: setFocusText,
      error: focusMin === undefined ? t('common.rangeError', FOCUS_RANGE) : undefined,
    },
    breakField: {
      value: breakText,
      onChangeText: setBreakText,
      error: breakMin === undefined ? t('common.rangeError', BREAK_RANGE) : undefined,
    },
  };
}

export type PresetDraft = ReturnType<typeof usePresetDraft>;
