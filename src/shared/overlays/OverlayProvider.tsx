import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Fragment, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/shared/store/RuntimeContext';

import { OverlayContext } from './OverlayContext';
import { createOverlayController } from './overlayController';
import { ToastHost } from './ToastHost';

/** Renders sheets, the toast and the modal above `children`. */
export function OverlayProvider({ children }: PropsWithChildren) {
  const { DateTimePicker } = useServices();
  const [controller] = useState(() => createOverlayController(DateTimePicker));
  const modal = useStore(controller.store, (state) => state.modal);
  const isSheetOpen = useStore(controller.store, (state) => state.openSheetCount > 0);
  return (
    <OverlayContext value={controller}>
      <View aria-hidden={modal !== null} className="flex-1">
        <BottomSheetModalProvider>
          <View aria-hidden={isSheetOpen} className="flex-1">
            {children}
          </View>
        </BottomSheetModalProvider>
        <ToastHost />
      </View>
      {modal && <Fragment key={modal.id}>{modal.element}</Fragment>}
    </OverlayContext>
  );
}
