import { useState } from 'react';
import { Pressable, ScrollView, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { useClockValue } from '@/shared/hooks/useClockValue';

import { AlertControls } from './AlertControls';
import { DataControls } from './DataControls';
import { PanelButton, PanelRow } from './PanelControls';
import { UpgradeControls } from './UpgradeControls';
import { WidgetControls } from './WidgetControls';
import { useDevSettings } from '../devSettings';

const CLOCK_STEPS_MS = {
  '+1 min': MINUTE_MS,
  '+5 min': 5 * MINUTE_MS,
  '+25 min': 25 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '-1 hour': -HOUR_MS,
};

function ClockControls() {
  const { clockOffsetMs } = useDevSettings();
  const setOffset = (offsetMs: number) => useDevSettings.setState({ clockOffsetMs: offsetMs });
  const timeText = useClockValue((nowMs) => new Date(nowMs).toString().slice(0, 21));
  return (
    <PanelRow title="Clock">
      {Object.entries(CLOCK_STEPS_MS).map(([label, stepMs]) => (
        <PanelButton key={label} label={label} onPress={() => setOffset(clockOffsetMs + stepMs)} />
      ))}
      <PanelButton label="Reset clock" onPress={() => setOffset(0)} />
      <Text className="text-[12px] text-white">{timeText}</Text>
    </PanelRow>
  );
}

/** Sits above the app in the layout, so it covers no control. */
export function DeveloperPanel() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View className="bg-black" style={{ paddingTop: useSafeAreaInsets().top }}>
      <Pressable
        role="button"
        aria-label="Developer panel"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="h-6 items-center justify-center"
      >
        <Text className="text-[11px] text-white">Developer panel {isOpen ? '▴' : '▾'}</Text>
      </Pressable>
      {isOpen && (
        <ScrollView className="max-h-[240px] px-3">
          <ClockControls />
          <DataControls />
          <UpgradeControls />
          <AlertControls />
          <WidgetControls />
        </ScrollView>
      )}
    </View>
  );
}
