import Ban from 'lucide-react-native/icons/ban';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';

import type { DateKey } from '@/domain/dateKey';
import { getDefaultDate, getMonthRange } from '@/domain/plan/calendarPage';
import { isPastTarget, type DropTarget } from '@/domain/plan/dropTarget';
import type { PlannedSession } from '@/domain/schemas/session';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useOverlays } from '@/shared/overlays/OverlayContext';
import { useActions, useAppState } from '@/shared/store/RuntimeContext';

import { usePlanControllers } from '../PlanContext';

/** The two ways to move `session`: a drop on the calendar, and the date picker. */
export function useSessionMove(session: PlannedSession) {
  const { t, formatDate } = useLocalizer();
  const { planSession, restorePlannedSession } = useActions();
  const { showToast, pickDate } = useOverlays();
  const { calendar } = usePlanControllers();
  const playHaptic = useHaptics();
  const today = useAppState((state) => state.today);

  function showRefusal(): void {
    playHaptic('error');
    showToast({ icon: Ban, message: t('plan.pastRefused') });
  }

  function moveToDate(date: DateKey): void {
    if (date === session.scheduledFor) return;
    if (!planSession({ ...session, scheduledFor: date })) return showRefusal();
    playHaptic('success');
    calendar.revealDate(date);
    showToast({
      icon: CalendarCheck,
      message: t('plan.moved', { date: formatDate(date, 'weekdayDayMonth') }),
      onUndo: () => {
        restorePlannedSession(session);
        calendar.revealDate(session.scheduledFor);
      },
    });
  }

  async function moveWithPicker(initialDate = session.scheduledFor): Promise<void> {
    const value = initialDate < today ? today : initialDate;
    const date = await pickDate({ title: t('plan.moveToDate'), value, min: today });
    if (date) moveToDate(date);
  }

  /** A drop on a month that has not opened yet asks for the day. */
  function moveToTarget(target: DropTarget): void {
    if (isPastTarget(target, today)) return showRefusal();
    if (target.kind === 'date') moveToDate(target.key);
    if (target.kind === 'month') {
      void moveWithPicker(getDefaultDate(getMonthRange(target.key), today));
    }
  }

  return { moveToTarget, moveWithPicker };
}
