import { sumBy } from '@/domain/numbers';
import { ENERGY_LEVELS } from '@/domain/schemas/fields';
import type { SessionTotals } from '@/domain/statistics/sessionTotals';
import { listProjectMinutes } from '@/domain/statistics/taskTrends';
import { listTasks } from '@/domain/tasks/taskBuckets';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useAppState } from '@/shared/store/RuntimeContext';
import { usePalette } from '@/shared/theme/ThemeScope';

import { ChartCard } from '../charts/ChartCard';
import { LabelledBar } from '../charts/LabelledBar';

const MAX_PROJECT_ROW_COUNT = 6;

interface BreakdownRow {
  key: string;
  label: string;
  color: string;
  minutes: number;
}

function BreakdownCard({ title, rows }: { title: string; rows: BreakdownRow[] }) {
  const { t, formatDuration, joinDetails } = useLocalizer();
  const totalMinutes = sumBy(rows, ({ minutes }) => minutes);
  if (totalMinutes === 0) return null;
  return (
    <ChartCard title={title}>
      {rows.map(({ key, label, color, minutes }) => (
        <LabelledBar
          key={key}
          label={label}
          value={joinDetails([
            formatDuration(minutes),
            t('common.percent', { value: Math.round((minutes * 100) / totalMinutes) }),
          ])}
          fraction={minutes / totalMinutes}
          color={color}
        />
      ))}
    </ChartCard>
  );
}

export function ProjectBreakdown({ totals }: { totals: SessionTotals }) {
  const { t } = useLocalizer();
  const { secondary } = usePalette();
  const tasks = useAppState(({ data }) => listTasks(data.taskBuckets));
  const projects = useAppState(({ data }) => data.projects);
  const allRows = listProjectMinutes(totals, tasks, projects).map(({ project, minutes }) => ({
    key: project?.id ?? 'none',
    label: project?.name ?? t('progress.noProject'),
    color: project?.color ?? secondary,
    minutes,
  }));
  const rows = allRows.slice(0, MAX_PROJECT_ROW_COUNT);
  const otherMinutes = sumBy(allRows.slice(MAX_PROJECT_ROW_COUNT), ({ minutes }) => minutes);
  if (otherMinutes > 0) {
    const label = t('progress.otherProjects');
    rows.push({ key: 'other', label, color: secondary, minutes: otherMinutes });
  }
  return <BreakdownCard title={t('progress.byProject')} rows={rows} />;
}

export function EnergyBreakdown({ totals }: { totals: SessionTotals }) {
  const { t } = useLocalizer();
  const palette = usePalette();
  const rows = ENERGY_LEVELS.map((energy) => ({
    key: energy,
    label: t(`common.energy_${energy}`),
    color: palette[energy],
    minutes: totals.minutesByEnergy.get(energy) ?? 0,
  }));
  return <BreakdownCard title={t('progress.byEnergy')} rows={rows} />;
}
