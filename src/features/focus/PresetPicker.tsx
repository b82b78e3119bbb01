import { clsx } from 'clsx';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { View } from 'react-native';

import { POMODORO_PRESETS } from '@/domain/timer/presets';
import { AppText } from '@/shared/components/AppText';
import { PressTarget } from '@/shared/components/PressTarget';
import { NumberField } from '@/shared/components/TextField';
import { ThemedIcon } from '@/shared/components/ThemedIcon';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';

import type { PresetDraft } from './usePresetDraft';

const TILE_ROWS = [
  ['classic', 'steady'],
  ['deep', 'custom'],
] as const;

function PresetTile({ name, draft }: { name: PresetDraft['choice']; draft: PresetDraft }) {
  const { t, formatNumber, formatPreset } = useLocalizer();
  const playHaptic = useHaptics();
  const preset = name === 'custom' ? null : POMODORO_PRESETS[name];
  const caption = t(`focus.preset_${name}`);
  const isSelected = draft.choice === name;
  return (
    <PressTarget
      role="radio"
      aria-label={preset ? `${formatPreset(preset)} ${caption}` : caption}
      aria-checked={isSelected}
      accessibilityHint={preset ? t('focus.presetHint', preset) : undefined}
      onPress={() => {
        playHaptic('selection');
        draft.setChoice(name);
      }}
      className={clsx(
        'min-h-[88px] flex-1 justify-center rounded-card border-2 px-4 py-2',
        isSelected ? 'border-accent bg-tint' : 'border-card bg-card',
      )}
    >
      {preset ? (
        <AppText variant="title" maxFontSizeMultiplier={1.5}>
          {formatNumber(preset.focusMin)}
          <AppText variant="headline" color="secondary" maxFontSizeMultiplier={1.5}>
            {`/${formatNumber(preset.breakMin)}`}
          </AppText>
        </AppText>
      ) : (
        <View className="h-[38px] justify-center self-start">
          <ThemedIcon icon={SlidersHorizontal} size={26} />
        </View>
      )}
      <AppText variant="footnote" color="secondary">
        {caption}
      </AppText>
    </PressTarget>
  );
}

/** The three presets and the custom lengths. */
export function PresetPicker({ draft }: { draft: PresetDraft }) {
  const { t } = useLocalizer();
  const fieldProps = { suffix: t('common.minutesUnit'), className: 'flex-1' };
  return (
    <>
      <View role="radiogroup" aria-label={t('focus.length')} className="gap-3">
        {TILE_ROWS.map((names) => (
          <View key={names[0]} className="flex-row gap-3">
            {names.map((name) => (
              <PresetTile key={name} name={name} draft={draft} />
            ))}
          </View>
        ))}
      </View>
      {draft.choice === 'custom' && (
        <View className="flex-row gap-3">
          <NumberField label={t('focus.focusLength')} {...fieldProps} {...draft.focusField} />
          <NumberField label={t('focus.breakLength')} {...fieldProps} {...draft.breakField} />
        </View>
      )}
    </>
  );
}
