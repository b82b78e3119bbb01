import { clsx } from 'clsx';
import { View } from 'react-native';

import { useHaptics } from '@/shared/hooks/useHaptics';

import { AppText } from './AppText';
import { PressTarget } from './PressTarget';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** The colour of a dot before the label. */
  dotColor?: string;
}

/** One option of a view with the role `radiogroup`. It is 44 high, with a 36 high capsule. */
export function Chip({ label, isSelected, onPress, dotColor }: ChipProps) {
  const playHaptic = useHaptics();
  return (
    <PressTarget
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      className="min-h-11 max-w-full justify-center"
    >
      <View
        className={clsx(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3',
          isSelected ? 'border-fill bg-fill' : 'border-outline bg-card',
        )}
      >
        {dotColor ? (
          <View
            className="h-2 w-2 rounded-full"
            style={{ backgroundColor: isSelected ? 'white' : dotColor }}
          />
        ) : null}
        <AppText
          variant="footnote"
          weight="semibold"
          color={isSelected ? 'white' : 'primary'}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </AppText>
      </View>
    </PressTarget>
  );
}
