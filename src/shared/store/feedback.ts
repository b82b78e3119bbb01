import { isQuietTime } from '@/domain/quietHours';
import type { HapticKind } from '@/shared/services/haptics';

import type { Runtime } from './runtime';

/** Plays a haptic, unless haptics are off or quiet hours are in effect. */
export function playPermittedHaptic({ store, services }: Runtime, kind: HapticKind): void {
  const { settings } = store.getState().data;
  if (settings.hapticsOn && !isQuietTime(services.clock.getNowMs(), settings)) {
    services.playHaptic(kind);
  }
}
