import { useMemo, useState } from 'react';

import {
  calculateRhythmScore,
  MAX_COMPLETION_POINTS,
  MAX_DAY_POINTS,
  RHYTHM_DAY_COUNT,
  type RhythmScore,
} from '@/domain/statistics/rhythm';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { Sheet } from '@/shared/components/Sheet';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useAppState } from '@/shared/store/RuntimeContext';
import { usePalette } from '@/shared/theme/ThemeScope';

import { ScoreTile } from './ScoreTile';
import { ChartCaption } from '../charts/ChartCard';
import { LabelledBar } from '../charts/LabelledBar';

const MAX_SCORE = MAX_DAY_POINTS + MAX_COMPLETION_POINTS;

function RhythmSheet({ rhythm, onClose }: { rhythm: RhythmScore; onClose: () => void }) {
  const { t } = useLocalizer();
  const { success } = usePalette();
  const terms = [
    {
      label: t('progress.rhythmShowingUp'),
      hint: t('progress.rhythmShowingUpHint'),
      ratio: t('common.partOfTotal', {
        part: rhythm.activeDayCount,
        total: RHYTHM_DAY_COUNT,
      }),
      points: rhythm.dayPoints,
      total: MAX_DAY_POINTS,
    },
    {
      label: t('progress.rhythmFollowingThrough'),
      hint: t('progress.rhythmFollowingThroughHint'),
      ratio: t('common.partOfTotal', {
        part: rhythm.completedCount,
        total: rhythm.plannedCount,
      }),
      points: rhythm.completionPoints,
      total: MAX_COMPLETION_POINTS,
    },
  ];
  return (
    <Sheet
      title={t('progress.rhythmScore', { score: rhythm.score, total: MAX_SCORE })}
      onClose={onClose}
    >
      <AppText color="secondary" className="mt-1">
        {t('progress.rhythmExplanation', { dayCount: RHYTHM_DAY_COUNT })}
      </AppText>
      {terms.map(({ label, hint, ratio, points, total }) => (
        <Card key={label} className="mt-3 gap-2 p-4">
          <LabelledBar
            label={label}
            value={t('progress.rhythmPoints', { points, total })}
            fraction={points / total}
            color={success}
          />
          <ChartCaption label={hint} value={ratio} />
        </Card>
      ))}
    </Sheet>
  );
}

export function RhythmTile() {
  const { t } = useLocalizer();
  const { success } = usePalette();
  const today = useAppState((state) => state.today);
  const sessionsByMonth = useAppState(({ data }) => data.sessionsByMonth);
  const plannedSessions = useAppState(({ data }) => data.plannedSessions);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rhythm = useMemo(
    () => calculateRhythmScore({ sessionsByMonth, plannedSessions }, today),
    [sessionsByMonth, plannedSessions, today],
  );
  return (
    <>
      <ScoreTile
        label={t('progress.rhythm')}
        score={rhythm.score}
        detail={t('progress.rhythmDays', {
          active: rhythm.activeDayCount,
          total: RHYTHM_DAY_COUNT,
        })}
        fraction={rhythm.score / MAX_SCORE}
        color={success}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <RhythmSheet rhythm={rhythm} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
