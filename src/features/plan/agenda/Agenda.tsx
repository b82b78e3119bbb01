import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { View } from 'react-native';

import { toMonthKey } from '@/domain/dateKey';
import { listAgendaSections, sumPlannedMinutes, type AgendaSection } from '@/domain/plan/agenda';
import type { CalendarPage } from '@/domain/plan/calendarPage';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card, RowGroup } from '@/shared/components/Card';
import { GroupHeading } from '@/shared/components/GroupHeading';
import { ListRow } from '@/shared/components/ListRow';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { routes } from '@/shared/navigation/routes';
import { useAppState, useSetting } from '@/shared/store/RuntimeContext';

import { AgendaRow } from './AgendaRow';

/** The list is not virtualized, since unmounting a row would end its drag. It grows on request. */
const ROW_BATCH_SIZE = 25;

/** A date or month without sessions. `onPlan` is absent if it is in the past. */
function EmptyRow({ onPlan }: { onPlan?: () => void }) {
  const { t } = useLocalizer();
  return (
    <ListRow
      icon={onPlan ? CalendarPlus : History}
      label={t('plan.nothingPlanned')}
      hint={t(onPlan ? 'plan.emptyHint' : 'plan.emptyPastHint')}
      onPress={onPlan}
    />
  );
}

/** The sessions of the selection, by date. `page.date` is the selected date. */
export function Agenda({ page }: { page: CalendarPage }) {
  const { t, formatDate, formatDuration, joinDetails } = useLocalizer();
  const today = useAppState((state) => state.today);
  const plannedSessions = useAppState(({ data }) => data.plannedSessions);
  const firstWeekday = useSetting('firstWeekday');
  const [rowLimit, setRowLimit] = useState(ROW_BATCH_SIZE);
  const sections = listAgendaSections(plannedSessions, page, firstWeekday, today);
  const listedSessions = sections.flatMap((section) => section.sessions);
  const visibleSessions = new Set(listedSessions.slice(0, rowLimit));
  const isPast =
    page.view === 'year' ? toMonthKey(page.date) < toMonthKey(today) : page.date < today;
  const planAction = {
    label: t('plan.planSession'),
    onPress: () => router.navigate(routes.newPlannedSession(page.date < today ? today : page.date)),
  };

  const emptyRow = <EmptyRow onPlan={isPast ? undefined : planAction.onPress} />;

  function renderSection({ date, sessions }: AgendaSection, index: number) {
    const rows = sessions.filter((session) => visibleSessions.has(session));
    if (rows.length === 0 && sessions.length > 0) return null;
    const title = joinDetails([
      date ? formatDate(date, page.view === 'year' ? 'dayMonth' : 'weekdayDay') : t('plan.overdue'),
      sessions.length > 0 && formatDuration(sumPlannedMinutes(sessions)),
    ]);
    return (
      <View key={date ?? 'overdue'}>
        <GroupHeading title={title} action={index === 0 ? planAction : undefined} />
        <RowGroup className="overflow-hidden">
          {rows.length > 0
            ? rows.map((session) => <AgendaRow key={session.id} session={session} />)
            : emptyRow}
        </RowGroup>
      </View>
    );
  }

  if (sections.length === 0) {
    return (
      <>
        <GroupHeading title={formatDate(page.date, 'month')} action={planAction} />
        <Card>{emptyRow}</Card>
      </>
    );
  }
  return (
    <>
      {sections.map(renderSection)}
      {listedSessions.length > rowLimit && (
        <Button
          variant="link"
          label={t('plan.showMore')}
          onPress={() => setRowLimit(rowLimit + ROW_BATCH_SIZE)}
        />
      )}
      {listedSessions.length > 0 && (
        <AppText aria-hidden variant="caption" color="secondary" align="center" className="mt-3">
          {t(page.view === 'year' ? 'plan.dragHintYear' : 'plan.dragHint')}
        </AppText>
      )}
    </>
  );
}
