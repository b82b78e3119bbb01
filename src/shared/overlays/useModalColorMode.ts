import { useStore } from 'zustand';

import type { ColorMode } from '@/shared/theme/accentThemes';
import { useColorMode } from '@/shared/theme/ThemeScope';

import { useOverlays } from './OverlayContext';

/** Returns the colour mode of dialogs, pickers and sheets: that of the screen behind them. */
export function useModalColorMode(): ColorMode {
  const userColorMode = useColorMode();
  const isOverNightScreen = useStore(useOverlays().store, (state) => state.isOverNightScreen);
  return isOverNightScreen ? 'dark' : userColorMode;
}
