import { View } from 'react-native';

import type { SessionTotals } from '@/domain/statistics/sessionTotals';
import { AppText } from '@/shared/components/AppText';
import { Card, Divider } from '@/shared/components/Card';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';

import { Statistic } from '../charts/Statistic';

export function TotalsCard({ title, totals }: { title: string; totals: SessionTotals }) {
  const { t, formatDuration, formatNumber } = useLocalizer();
  const { minutes, sessionCount, completedCount, activeDates } = totals;
  return (
    <Card>
      <View className="gap-1 p-4">
        <AppText role="heading" variant="footnote" weight="medium" color="secondary">
          {title}
        </AppText>
        <AppText variant="display">{formatDuration(minutes)}</AppText>
      </View>
      <Divider />
      <View className="flex-row flex-wrap gap-3 p-4">
        {sessionCount === 0 ? (
          <AppText variant="footnote" color="secondary" className="flex-1">
            {t('progress.trendsEmptyMessage')}
          </AppText>
        ) : (
          <>
            <Statistic label={t('progress.sessions')} value={formatNumber(sessionCount)} />
            <Statistic label={t('progress.activeDays')} value={formatNumber(activeDates.size)} />
            <Statistic
              label={t('progress.completionRate')}
              value={t('common.percent', {
                value: Math.round((completedCount * 100) / sessionCount),
              })}
              color="success"
            />
          </>
        )}
      </View>
    </Card>
  );
}
