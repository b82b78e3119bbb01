import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { PressTarget } from '@/shared/components/PressTarget';
import { ThemedIcon } from '@/shared/components/ThemedIcon';

interface ColorSwatchProps {
  label: string;
  color: string;
  isSelected: boolean;
  isLocked?: boolean;
  onPress: () => void;
}

/** One option of a view with the role `radiogroup`. Six fill a row. */
export function ColorSwatch({ label, color, isSelected, isLocked, onPress }: ColorSwatchProps) {
  return (
    <PressTarget
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-12 w-[16.66%] items-center justify-center"
    >
      <View
        className="h-11 w-11 rounded-full border-2 p-0.5"
        style={{ borderColor: isSelected ? color : 'transparent' }}
      >
        <View
          className="flex-1 items-center justify-center rounded-full"
          style={{ backgroundColor: color }}
        >
          {isSelected && <ThemedIcon icon={Check} size={18} color="white" strokeWidth={2.5} />}
          {isLocked && <ThemedIcon icon={Lock} size={15} color="white" />}
        </View>
      </View>
    </PressTarget>
  );
}
