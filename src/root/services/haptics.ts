import * as Haptics from 'expo-haptics';

import type { HapticKind } from '@/shared/services/haptics';

const EFFECTS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  confirmation: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playDeviceHaptic(kind: HapticKind): void {
  // Rejects on a device without a haptic engine.
  EFFECTS[kind]().catch(() => undefined);
}
