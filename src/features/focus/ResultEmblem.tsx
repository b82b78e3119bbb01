import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { MotiView } from 'moti';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Session } from '@/domain/schemas/session';
import { ProgressRing } from '@/shared/components/ProgressRing';
import { ThemedIcon } from '@/shared/components/ThemedIcon';
import { usePalette } from '@/shared/theme/ThemeScope';
import { SPRINGS } from '@/shared/theme/tokens';

import { ConfettiBurst } from './ConfettiBurst';

/** A closed ring with confetti for a completed session, and a partial one for an abandoned one. */
export function ResultEmblem({ session }: { session: Session }) {
  const palette = usePalette();
  const isReducedMotion = useReducedMotion();
  const isCompleted = session.state === 'completed';
  const color = isCompleted ? 'success' : 'accent';
  return (
    <View className="items-center pb-6 pt-2">
      <MotiView
        from={{ opacity: 0, scale: isReducedMotion ? 1 : 0.6 }}
        animate={{ opacity: 1, scale: 1 }}
        transition={{ type: 'spring', ...SPRINGS.gentle }}
      >
        <ProgressRing
          size={120}
          strokeWidth={8}
          color={palette[color]}
          fraction={isCompleted ? 1 : session.actualFocusSec / (session.plannedFocusMin * 60)}
        >
          <ThemedIcon
            icon={isCompleted ? Check : Hourglass}
            size={isCompleted ? 52 : 40}
            color={color}
          />
        </ProgressRing>
      </MotiView>
      {isCompleted && !isReducedMotion && <ConfettiBurst />}
    </View>
  );
}
