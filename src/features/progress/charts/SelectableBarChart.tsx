import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { PressTarget } from '@/shared/components/PressTarget';
import { ThemedIcon } from '@/shared/components/ThemedIcon';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useActions } from '@/shared/store/RuntimeContext';
import { applyOpacity } from '@/shared/theme/palette';
import { usePalette } from '@/shared/theme/ThemeScope';

import { ChartBar } from './ChartBar';
import { ChartCaption } from './ChartCard';

const CHART_HEIGHT = 104;

interface Bar {
  key: string;
  name: string;
  axisLabel: string;
  minutes: number;
  isLocked?: boolean;
}

interface SelectableBarChartProps {
  /** The accessible name of the chart. */
  label: string;
  bars: Bar[];
  /** The caption while the highest bar is selected. */
  bestLabel: string;
  emptyMessage: string;
}

/** Bars of focus time and a caption. The highest bar is selected until the user taps another. */
export function SelectableBarChart({
  label,
  bars,
  bestLabel,
  emptyMessage,
}: SelectableBarChartProps) {
  const { t, formatDuration } = useLocalizer();
  const { setReachedLimit } = useActions();
  const playHaptic = useHaptics();
  const emptyColor = applyOpacity(usePalette().track, 0.45);
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const maxMinutes = Math.max(...bars.map(({ minutes }) => minutes));
  const isEmpty = maxMinutes === 0;
  const bestBar = isEmpty ? undefined : bars.find(({ minutes }) => minutes === maxMinutes);
  const selectedBar = bars.find(({ key, isLocked }) => key === selectedKey && !isLocked) ?? bestBar;

  function selectBar(bar: Bar): void {
    playHaptic('selection');
    if (bar.isLocked) setReachedLimit('history');
    else setSelectedKey(bar.key);
  }

  function getCaption() {
    if (!selectedBar) return { label: emptyMessage };
    const { name, minutes } = selectedBar;
    const duration = formatDuration(minutes);
    if (selectedBar !== bestBar) return { label: name, value: duration };
    return { label: bestLabel, value: t('progress.bestBar', { name, duration }) };
  }

  return (
    <>
      <View role="radiogroup" aria-label={label} className="-mx-1 flex-row">
        {bars.map((bar) => (
          <PressTarget
            key={bar.key}
            role="radio"
            aria-checked={bar === selectedBar}
            aria-label={t('progress.labelledValue', {
              label: bar.name,
              value: bar.isLocked ? t('progress.locked') : formatDuration(bar.minutes),
            })}
            feedback="dim"
            onPress={() => selectBar(bar)}
            className="flex-1 items-center gap-1.5"
          >
            <View
              className="w-3/4 items-center justify-end rounded-control"
              style={{ height: CHART_HEIGHT, backgroundColor: isEmpty ? emptyColor : undefined }}
            >
              {bar.isLocked && <ThemedIcon icon={Lock} size={16} color="secondary" />}
              {!bar.isLocked && !isEmpty && (
                <ChartBar
                  value={bar.minutes}
                  maxValue={maxMinutes}
                  maxHeight={CHART_HEIGHT}
                  isHighlighted={bar === selectedBar}
                />
              )}
            </View>
            <AppText
              variant="tiny"
              weight={bar === selectedBar ? 'bold' : 'medium'}
              color={bar === selectedBar ? 'primary' : 'secondary'}
            >
              {bar.axisLabel}
            </AppText>
          </PressTarget>
        ))}
      </View>
      <ChartCaption {...getCaption()} />
    </>
  );
}
