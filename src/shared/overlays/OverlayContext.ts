import { createContext, useContext } from 'react';

import type { OverlayController } from './overlayController';

export const OverlayContext = createContext<OverlayController | null>(null);

export function useOverlays(): OverlayController {
  const controller = useContext(OverlayContext);
  if (!controller) throw new Error('useOverlays was called outside OverlayProvider');
  return controller;
}
