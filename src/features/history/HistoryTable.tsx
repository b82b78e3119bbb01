import { router } from 'expo-router';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Session } from '@/domain/schemas/session';
import { toWholeMinutes } from '@/domain/time';
import { AppText } from '@/shared/components/AppText';
import { Card, CardSegment } from '@/shared/components/Card';
import { GroupHeading } from '@/shared/components/GroupHeading';
import { PressTarget } from '@/shared/components/PressTarget';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { routes } from '@/shared/navigation/routes';
import { useAppState } from '@/shared/store/RuntimeContext';

import { OutcomeLabel } from './OutcomeLabel';
import { PendingHistory } from './PendingHistory';

const COLUMNS = ['date', 'planned', 'actual', 'outcome'] as const;
const COLUMN_STYLES = {
  date: { flex: 4 },
  planned: { flex: 3 },
  actual: { flex: 3 },
  outcome: { width: 82 },
};
const MAX_COLUMNS_FONT_SCALE = 1.3;

/** Four columns do not fit at a large font size, so each row becomes a sentence. */
function useHasColumns(): boolean {
  return useWindowDimensions().fontScale <= MAX_COLUMNS_FONT_SCALE;
}

function ColumnHeadings() {
  const { t } = useLocalizer();
  return (
    <CardSegment isFirst isLast={false}>
      {/* Each row names its own values for screen readers. */}
      <View aria-hidden className="flex-row gap-1 px-4 py-3">
        {COLUMNS.map((column) => (
          <AppText
            key={column}
            variant="caption"
            weight="semibold"
            color="secondary"
            align={column === 'outcome' ? 'end' : 'start'}
            style={COLUMN_STYLES[column]}
          >
            {t(`history.${column}`)}
          </AppText>
        ))}
      </View>
    </CardSegment>
  );
}

interface HistoryHeaderProps {
  taskId: string;
  /** Null until the history is loaded. */
  sessions: Session[] | null;
}

/** The heading of the history, then its column headings or the reason that it has no rows. */
export function HistoryHeader({ taskId, sessions }: HistoryHeaderProps) {
  const { t } = useLocalizer();
  const hasColumns = useHasColumns();
  const openSessionLog = () => router.navigate(routes.logSession(taskId));
  return (
    <>
      <GroupHeading
        title={t('history.heading')}
        action={{ label: t('history.logSession'), onPress: openSessionLog }}
      />
      {sessions === null && (
        <Card>
          <PendingHistory />
        </Card>
      )}
      {sessions?.length === 0 && (
        <Card className="p-5">
          <AppText variant="footnote" color="secondary" align="center">
            {t('history.empty')}
          </AppText>
        </Card>
      )}
      {sessions !== null && sessions.length > 0 && hasColumns && <ColumnHeadings />}
    </>
  );
}

interface HistoryRowProps {
  session: Session;
  isFirst: boolean;
  isLast: boolean;
}

/** One session. The row opens the form that corrects or deletes it. */
export const HistoryRow = memo(function HistoryRow({ session, isFirst, isLast }: HistoryRowProps) {
  const hasColumns = useHasColumns();
  const { t, formatMinutes, formatMinuteOfDay, formatRelativeDate } = useLocalizer();
  const today = useAppState((state) => state.today);
  const actualMin = toWholeMinutes(session.actualFocusSec);
  const cells = {
    date: formatRelativeDate(session.date, today),
    time: formatMinuteOfDay(session.startMinute),
    planned: formatMinutes(session.plannedFocusMin),
    actual: formatMinutes(actualMin),
    outcome: t(`history.outcome_${session.outcome}`),
  };
  const label = t('history.rowLabel', cells);
  const columns = (
    <>
      {' '}
      <View style={COLUMN_STYLES.date}>
        <AppText variant="footnote" weight="semibold">
          {cells.date}
        </AppText>
        <AppText variant="caption" color="secondary">
          {cells.time}
        </AppText>
      </View>
      <AppText variant="footnote" color="secondary" style={COLUMN_STYLES.planned}>
        {t('history.minutesCell', { minutes: session.plannedFocusMin })}
      </AppText>
      <AppText variant="footnote" weight="semibold" style={COLUMN_STYLES.actual}>
        {t('history.minutesCell', { minutes: actualMin })}
      </AppText>
      <View style={COLUMN_STYLES.outcome}>
        <OutcomeLabel session={session} />
      </View>
    </>
  );
  return (
    <CardSegment isFirst={isFirst && !hasColumns} isLast={isLast}>
      <PressTarget
        aria-label={label}
        accessibilityHint={t('history.rowHint')}
        feedback="dim"
        onPress={() => router.navigate(routes.correctSession(session.taskId, session.id))}
        className="min-h-14 flex-row items-center gap-1 px-4 py-2"
      >
        {hasColumns ? (
          columns
        ) : (
          <AppText variant="footnote" className="flex-1">
            {label}
          </AppText>
        )}
      </PressTarget>
    </CardSegment>
  );
});
