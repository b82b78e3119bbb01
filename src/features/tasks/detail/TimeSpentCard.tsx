import { View } from 'react-native';

import { sumBy } from '@/domain/numbers';
import type { Session } from '@/domain/schemas/session';
import { toWholeMinutes } from '@/domain/time';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { usePalette } from '@/shared/theme/ThemeScope';

interface TimeSpentCardProps {
  estimateMin: number;
  /** Null until the history is loaded. */
  sessions: Session[] | null;
}

/** The focus time of a task against its estimate. */
export function TimeSpentCard({ estimateMin, sessions }: TimeSpentCardProps) {
  const { t, formatDuration, joinDetails } = useLocalizer();
  const palette = usePalette();
  const spentMin = toWholeMinutes(sumBy(sessions ?? [], (session) => session.actualFocusSec));
  const isOverEstimate = spentMin > estimateMin;
  const duration = formatDuration(Math.abs(estimateMin - spentMin));
  return (
    <Card className="mt-4 gap-2 p-4">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <AppText variant="title">{sessions ? formatDuration(spentMin) : '–'}</AppText>
        <AppText variant="footnote" color="secondary">
          {t('tasks.spentOfEstimate', { duration: formatDuration(estimateMin) })}
        </AppText>
      </View>
      <ProgressBar
        fraction={spentMin / estimateMin}
        color={isOverEstimate ? palette.medium : palette.accent}
      />
      {sessions && sessions.length > 0 && (
        <AppText variant="caption" color="secondary">
          {joinDetails([
            t('history.sessionCount', { count: sessions.length }),
            t(isOverEstimate ? 'tasks.overEstimate' : 'tasks.underEstimate', { duration }),
          ])}
        </AppText>
      )}
    </Card>
  );
}
