import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';

import { PressTarget } from '@/shared/components/PressTarget';
import { ThemedIcon } from '@/shared/components/ThemedIcon';

/** The one-tap start control at the end of a row. */
export function PlayButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <PressTarget
      aria-label={label}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center"
    >
      <View className="h-9 w-9 items-center justify-center rounded-full bg-tint">
        <ThemedIcon icon={Play} size={13} color="accent" isFilled />
      </View>
    </PressTarget>
  );
}
