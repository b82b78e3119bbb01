import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useOverlays } from './OverlayContext';

/** Keeps toasts `height` above the bottom of the window while the calling screen is focused. */
export function useToastClearance(height: number): void {
  const { setToastOffset } = useOverlays();
  useFocusEffect(useCallback(() => setToastOffset(height), [height, setToastOffset]));
}
