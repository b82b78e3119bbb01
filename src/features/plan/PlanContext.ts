import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { CalendarPage } from '@/domain/plan/calendarPage';
import { useAppState } from '@/shared/store/RuntimeContext';

import type { CalendarSelector, CalendarStore } from './calendarStore';
import type { DragController } from './drag/dragController';

interface PlanControllers {
  calendar: CalendarStore;
  dragController: DragController;
}

export const PlanContext = createContext<PlanControllers | null>(null);

export function usePlanControllers(): PlanControllers {
  const controllers = useContext(PlanContext);
  if (!controllers) throw new Error('usePlanControllers was called outside PlanContext');
  return controllers;
}

export function useCalendarState<Selection>(selector: CalendarSelector<Selection>): Selection {
  return useStore(usePlanControllers().calendar.store, selector);
}

/** Returns the chosen view and the selected date. A drag changes neither. */
export function useSelectedPage(): CalendarPage {
  const today = useAppState((state) => state.today);
  const view = useCalendarState((state) => state.view);
  const selectedDate = useCalendarState((state) => state.selectedDate);
  return { view, date: selectedDate ?? today };
}
