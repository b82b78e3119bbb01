import { clsx } from 'clsx';
import { View } from 'react-native';

import type { DateKey } from '@/domain/dateKey';
import { listSessionsOn, sumPlannedMinutes } from '@/domain/plan/agenda';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useAppState, useTask } from '@/shared/store/RuntimeContext';
import { usePalette } from '@/shared/theme/ThemeScope';

import { usePlanControllers } from '../PlanContext';
import { CalendarCell, CellDuration, CellText, getTense, TENSE_COLORS } from './CalendarCell';

const MAX_DOT_COUNT = 4;
/** Keeps the shortest bar at least as high as it is wide. */
const MIN_BAR_FRACTION = 0.22;

function EnergyDot({ taskId }: { taskId: string }) {
  const palette = usePalette();
  const task = useTask(taskId);
  if (!task) return null;
  return (
    <View
      className="h-[5px] w-[5px] rounded-full"
      style={{ backgroundColor: palette[task.energy] }}
    />
  );
}

function MinutesBar({ fraction, isSelected }: { fraction: number; isSelected: boolean }) {
  return (
    <View
      className={clsx(
        'mb-1 mt-2 w-[22px] flex-1 justify-end rounded-full',
        isSelected ? 'bg-card' : 'bg-background',
      )}
    >
      {fraction > 0 && (
        <View
          className={clsx('rounded-full bg-accent', isSelected ? 'opacity-100' : 'opacity-40')}
          style={{ height: `${Math.max(fraction, MIN_BAR_FRACTION) * 100}%` }}
        />
      )}
    </View>
  );
}

interface DateCellProps {
  date: DateKey;
  isSelected: boolean;
  /** The minutes of a full bar. Only the week view draws bars. */
  barScaleMinutes?: number;
}

/** A day with a dot in the energy colour of each session, and its planned minutes. */
export function DateCell({ date, isSelected, barScaleMinutes }: DateCellProps) {
  const { t, formatDate, joinDetails } = useLocalizer();
  const { calendar } = usePlanControllers();
  const tense = useAppState(({ today }) => getTense(date, today));
  const sessions = useAppState(({ data }) => listSessionsOn(data.plannedSessions, date));
  const minutes = sumPlannedMinutes(sessions);
  const name = [formatDate(date, 'weekdayDayMonth'), tense === 'current' && t('common.today')];
  return (
    <CalendarCell
      cellKey={date}
      name={joinDetails(name)}
      tense={tense}
      sessions={sessions}
      isSelected={isSelected}
      onSelect={calendar.selectDate}
    >
      <View className={clsx('items-center', barScaleMinutes ? 'flex-1 py-2' : 'flex-none py-0')}>
        <CellText
          weight={tense === 'past' ? 'regular' : 'semibold'}
          color={TENSE_COLORS[tense]}
          isTabular
        >
          {formatDate(date, 'day')}
        </CellText>
        <View className="my-px h-[5px] flex-row gap-0.5">
          {sessions.slice(0, MAX_DOT_COUNT).map(({ id, taskId }) => (
            <EnergyDot key={id} taskId={taskId} />
          ))}
        </View>
        {barScaleMinutes ? (
          <MinutesBar fraction={minutes / barScaleMinutes} isSelected={isSelected} />
        ) : null}
        <CellDuration minutes={minutes} />
      </View>
    </CalendarCell>
  );
}
