import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { toMonthKey } from '@/domain/dateKey';
import { listSessionsInRange, sumPlannedMinutes } from '@/domain/plan/agenda';
import { getPageRange, type CalendarView, type DateRange } from '@/domain/plan/calendarPage';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { useIsRtl } from '@/shared/hooks/useIsRtl';
import type { Localizer } from '@/shared/i18n/localizer';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useAppState, useSetting } from '@/shared/store/RuntimeContext';

import { useCalendarState, usePlanControllers, useSelectedPage } from '../PlanContext';
import { CalendarGrid } from './CalendarGrid';
import { PagingButton } from './PagingButton';

const SWIPE_SLOP = 16;
const SWIPE_DISTANCE = 48;

function formatPageTitle(view: CalendarView, range: DateRange, { t, formatDate }: Localizer) {
  if (view === 'year') return formatDate(range.first, 'year');
  if (view === 'month') return formatDate(range.first, 'monthYear');
  const isOneMonth = toMonthKey(range.first) === toMonthKey(range.last);
  return t('plan.dateRange', {
    first: formatDate(range.first, isOneMonth ? 'day' : 'dayMonthShort'),
    last: formatDate(range.last, 'dayMonthYear'),
  });
}

/** The visible page, with its total and its paging buttons. A horizontal swipe also pages. */
export function CalendarCard() {
  const localizer = useLocalizer();
  const { t, formatDuration, joinDetails } = localizer;
  const { calendar } = usePlanControllers();
  const isRtl = useIsRtl();
  const selectedPage = useSelectedPage();
  const page = useCalendarState(({ drag }) => drag?.page) ?? selectedPage;
  const range = getPageRange(page, useSetting('firstWeekday'));
  const plannedSessions = useAppState(({ data }) => data.plannedSessions);
  const sessions = listSessionsInRange(plannedSessions, range);
  const title = formatPageTitle(page.view, range, localizer);
  const summary = joinDetails([
    t('plan.sessionCount', { count: sessions.length }),
    formatDuration(sumPlannedMinutes(sessions)),
  ]);

  const swipe = Gesture.Pan()
    .withTestId('calendar-swipe')
    .runOnJS(true)
    .activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
    .failOffsetY([-SWIPE_SLOP, SWIPE_SLOP])
    .onEnd(({ translationX }, isReleased) => {
      if (!isReleased || Math.abs(translationX) < SWIPE_DISTANCE) return;
      const isRightward = translationX > 0;
      calendar.shiftSelectedPage(isRightward === isRtl ? 1 : -1);
    });

  return (
    <Card className="p-2">
      <View className="flex-row items-center pb-2 ps-2 pt-1">
        <View className="flex-1">
          <AppText role="heading" aria-live="polite" variant="headline">
            {title}
          </AppText>
          <AppText variant="caption" color="secondary">
            {sessions.length > 0 ? summary : t('plan.nothingPlanned')}
          </AppText>
        </View>
        <PagingButton view={page.view} step={-1} />
        <PagingButton view={page.view} step={1} />
      </View>
      <GestureDetector gesture={swipe}>
        <View collapsable={false}>
          <CalendarGrid page={page} label={title} selectedDate={selectedPage.date} />
        </View>
      </GestureDetector>
    </Card>
  );
}
