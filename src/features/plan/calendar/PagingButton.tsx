import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import type { CalendarView, PageStep } from '@/domain/plan/calendarPage';
import { IconButton } from '@/shared/components/IconButton';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';

import { useCalendarState, usePlanControllers } from '../PlanContext';

/** Shows the previous or next page. During a drag it is highlighted as a hover target. */
export function PagingButton({ view, step }: { view: CalendarView; step: PageStep }) {
  const { t } = useLocalizer();
  const playHaptic = useHaptics();
  const { calendar, dragController } = usePlanControllers();
  const { attachNextButton, attachPreviousButton } = dragController;
  const isDragging = useCalendarState(({ drag }) => drag !== null);
  const isDropTarget = useCalendarState(({ drag }) => drag?.target?.key === step);
  const isNext = step === 1;
  return (
    <View
      ref={isNext ? attachNextButton : attachPreviousButton}
      collapsable={false}
      testID={isNext ? 'calendar-next' : 'calendar-previous'}
    >
      <IconButton
        icon={isNext ? ChevronRight : ChevronLeft}
        label={t(`plan.${isNext ? 'next' : 'previous'}_${view}`)}
        background={isDropTarget ? 'tint' : 'card'}
        color={isDragging ? 'accent' : 'primary'}
        isDirectional
        onPress={() => {
          playHaptic('selection');
          calendar.shiftSelectedPage(step);
        }}
      />
    </View>
  );
}
