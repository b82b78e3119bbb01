import { MotiView } from 'moti';
import { useState } from 'react';
import { View } from 'react-native';

import { useHaptics } from '@/shared/hooks/useHaptics';
import { useIsRtl } from '@/shared/hooks/useIsRtl';
import { usePalette } from '@/shared/theme/ThemeScope';
import { SPRINGS } from '@/shared/theme/tokens';

import { AppText } from './AppText';
import { PressTarget } from './PressTarget';

const THUMB_INSET = 3;

interface SegmentPickerProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentPicker<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentPickerProps<Value>) {
  const palette = usePalette();
  const playHaptic = useHaptics();
  const directionSign = useIsRtl() ? -1 : 1;
  const [trackWidth, setTrackWidth] = useState(0);
  const segmentWidth = trackWidth / options.length;
  const selectedIndex = options.findIndex((option) => option.value === value);

  return (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
      className="flex-row rounded-control bg-track"
    >
      {trackWidth > 0 && selectedIndex >= 0 && (
        <MotiView
          animate={{ translateX: directionSign * selectedIndex * segmentWidth }}
          transition={{ type: 'spring', ...SPRINGS.quick }}
          style={{
            position: 'absolute',
            top: THUMB_INSET,
            bottom: THUMB_INSET,
            start: THUMB_INSET,
            width: segmentWidth - 2 * THUMB_INSET,
            borderRadius: 9,
            backgroundColor: palette.raised,
          }}
        />
      )}
      {options.map((option) => (
        <PressTarget
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          feedback="dim"
          onPress={() => {
            playHaptic('selection');
            onChange(option.value);
          }}
          className="min-h-11 flex-1 justify-center p-1"
        >
          <AppText
            variant="footnote"
            weight="semibold"
            align="center"
            color={option.value === value ? 'primary' : 'secondary'}
          >
            {option.label}
          </AppText>
        </PressTarget>
      ))}
    </View>
  );
}
