import { View } from 'react-native';

import type { SessionTotals } from '@/domain/statistics/sessionTotals';
import { compareEstimates, MIN_ESTIMATE_SAMPLE_SIZE } from '@/domain/statistics/taskTrends';
import { listTasks } from '@/domain/tasks/taskBuckets';
import { AppText } from '@/shared/components/AppText';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useAppState } from '@/shared/store/RuntimeContext';
import { usePalette } from '@/shared/theme/ThemeScope';

import { ChartCaption, ChartCard } from '../charts/ChartCard';
import { LabelledBar } from '../charts/LabelledBar';

export function EstimateCard({ totals }: { totals: SessionTotals }) {
  const { t, formatDuration, formatNumber } = useLocalizer();
  const { secondary } = usePalette();
  const tasks = useAppState(({ data }) => listTasks(data.taskBuckets));
  const { taskCount, estimatedMinutes, actualMinutes, ratio } = compareEstimates(totals, tasks);

  if (ratio === null) {
    const total = MIN_ESTIMATE_SAMPLE_SIZE;
    return (
      <ChartCard title={t('progress.estimates')}>
        <ChartCaption label={t('progress.estimateTooFew', { total })} />
        <LabelledBar
          label={t('progress.finishedTasks')}
          value={t('common.partOfTotal', { part: taskCount, total })}
          fraction={taskCount / total}
        />
      </ChartCard>
    );
  }

  const maxMinutes = Math.max(estimatedMinutes, actualMinutes);
  return (
    <ChartCard title={t('progress.estimates')}>
      <View accessible className="flex-row items-center gap-3">
        <AppText variant="display">{t('progress.ratio', { ratio })}</AppText>
        <AppText variant="footnote" color="secondary" className="flex-1">
          {ratio === 1 ? t('progress.estimateExact') : t('progress.estimateRatio', { ratio })}
        </AppText>
      </View>
      <LabelledBar
        label={t('progress.estimated')}
        value={formatDuration(estimatedMinutes)}
        fraction={estimatedMinutes / maxMinutes}
        color={secondary}
      />
      <LabelledBar
        label={t('progress.actual')}
        value={formatDuration(actualMinutes)}
        fraction={actualMinutes / maxMinutes}
      />
      <ChartCaption label={t('progress.finishedTasks')} value={formatNumber(taskCount)} />
    </ChartCard>
  );
}
