import CalendarDays from 'lucide-react-native/icons/calendar-days';

import type { DateKey } from '@/domain/dateKey';
import { listSessionsOn, sumPlannedMinutes } from '@/domain/plan/agenda';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useOverlays } from '@/shared/overlays/OverlayContext';
import { useAppState } from '@/shared/store/RuntimeContext';

interface DateFieldProps {
  /** The edited session, which the day's total leaves out. */
  plannedSessionId: string;
  value: DateKey;
  onChange: (date: DateKey) => void;
}

/** Opens the date picker, and shows how much else is planned on the date. */
export function DateField({ plannedSessionId, value, onChange }: DateFieldProps) {
  const { t, formatDate, formatDuration } = useLocalizer();
  const { pickDate } = useOverlays();
  const today = useAppState((state) => state.today);
  const sessions = useAppState(({ data }) => listSessionsOn(data.plannedSessions, value));
  const otherMinutes = sumPlannedMinutes(sessions.filter(({ id }) => id !== plannedSessionId));
  const isThisYear = value.slice(0, 4) === today.slice(0, 4);

  async function handlePress(): Promise<void> {
    const date = await pickDate({ title: t('plan.date'), value, min: today });
    if (date) onChange(date);
  }

  return (
    <Card>
      <ListRow
        icon={CalendarDays}
        label={formatDate(value, 'weekdayDayMonth')}
        value={isThisYear ? undefined : formatDate(value, 'year')}
        hint={
          otherMinutes > 0
            ? t('plan.alreadyPlanned', { duration: formatDuration(otherMinutes) })
            : t('plan.nothingElsePlanned')
        }
        onPress={handlePress}
      />
    </Card>
  );
}
