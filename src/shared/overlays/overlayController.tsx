import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';

import { getDateKey, toLocalTime, toTimeOfDay, type DateKey } from '@/domain/dateKey';
import { getMinuteOfDay } from '@/domain/time';
import type { DateTimePickerComponent } from '@/shared/services/dateTimePicker';

import { Dialog, type DialogOptions } from './Dialog';

export interface ToastOptions {
  message: string;
  icon?: LucideIcon;
  onUndo?: () => void;
}

interface OverlayState {
  modal: { id: number; element: ReactNode; cancel: () => void } | null;
  toast: (ToastOptions & { id: number }) | null;
  openSheetCount: number;
  /** The height of the controls at the bottom of the screen that a toast must not cover. */
  toastOffset: number;
  /** True while an always-dark screen is focused. Modals are then dark too. */
  isOverNightScreen: boolean;
}

interface DatePickerOptions {
  title: string;
  value: DateKey;
  min?: DateKey;
  max?: DateKey;
}

/** Shows one modal and one toast at a time. A modal resolves to null if it is cancelled. */
export function createOverlayController(DateTimePicker: DateTimePickerComponent) {
  const store = createStore<OverlayState>(() => ({
    modal: null,
    toast: null,
    openSheetCount: 0,
    toastOffset: 0,
    isOverNightScreen: false,
  }));
  let lastId = 0;

  /** Cancels the current modal, since iOS cannot present two. */
  function showModal<Value>(
    render: (onClose: (value: Value | null) => void) => ReactNode,
  ): Promise<Value | null> {
    store.getState().modal?.cancel();
    return new Promise((resolve) => {
      const id = ++lastId;
      function closeModal(value: Value | null): void {
        if (store.getState().modal?.id === id) store.setState({ modal: null });
        resolve(value);
      }
      store.setState({
        modal: { id, element: render(closeModal), cancel: () => closeModal(null) },
      });
    });
  }

  function showDialog<Value extends string>(options: DialogOptions<Value>) {
    return showModal<Value>((onClose) => <Dialog {...options} onClose={onClose} />);
  }

  async function pickDate({ title, value, min, max }: DatePickerOptions): Promise<DateKey | null> {
    const date = await showModal<Date>((onClose) => (
      <DateTimePicker
        mode="date"
        title={title}
        value={toLocalTime(value)}
        minimumDate={min ? toLocalTime(min) : undefined}
        maximumDate={max ? toLocalTime(max) : undefined}
        onClose={onClose}
      />
    ));
    return date && getDateKey(date.getTime());
  }

  /** `value` and the result are minutes since midnight. */
  async function pickTime({ title, value }: { title: string; value: number }) {
    const time = await showModal<Date>((onClose) => (
      <DateTimePicker mode="time" title={title} value={toTimeOfDay(value)} onClose={onClose} />
    ));
    return time && getMinuteOfDay(time.getTime());
  }

  /** Hides the screens from screen readers until the returned function is called. */
  function registerSheet(): () => void {
    store.setState((state) => ({ openSheetCount: state.openSheetCount + 1 }));
    return () => store.setState((state) => ({ openSheetCount: state.openSheetCount - 1 }));
  }

  return {
    store,
    showModal,
    showDialog,
    pickDate,
    pickTime,
    registerSheet,
    showToast: (options: ToastOptions) => store.setState({ toast: { ...options, id: ++lastId } }),
    hideToast: () => store.setState({ toast: null }),
    setIsOverNightScreen: (isOverNightScreen: boolean) => store.setState({ isOverNightScreen }),
    setToastOffset: (toastOffset: number) => store.setState({ toastOffset }),
  };
}

export type OverlayController = ReturnType<typeof createOverlayController>;
