import { ScrollView, View } from 'react-native';

import type { Session } from '@/domain/schemas/session';
import type { SessionResult } from '@/domain/schemas/timer';
import { toWholeMinutes } from '@/domain/time';
import type { Countdown } from '@/domain/timer/countdown';
import { ResultRewards } from '@/features/progress/ResultRewards';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { ScreenFooter, STACK_CONTENT_STYLE } from '@/shared/layouts/StackScreen';
import { useAppState, useTask } from '@/shared/store/RuntimeContext';
import type { ColorName } from '@/shared/theme/palette';

import { BreakActions } from './BreakActions';
import { FollowUpActions } from './FollowUpActions';
import { MarkDoneRow } from './MarkDoneRow';
import { ResultEmblem } from './ResultEmblem';

function FigureCard({ value, label, color }: { value: string; label: string; color: ColorName }) {
  return (
    <Card accessible className="flex-1 justify-center p-4">
      <AppText variant="heading" color={color}>
        {value}
      </AppText>
      <AppText variant="footnote" color="secondary">
        {label}
      </AppText>
    </Card>
  );
}

/** Says where the remainder of a rescued session went, and that an abandoned one has no streak. */
function OutcomeNote({ session }: { session: Session }) {
  const { t, formatMinutes, formatRelativeDate } = useLocalizer();
  const today = useAppState((state) => state.today);
  const rescue = session.rescues.find(({ kind }) => kind !== 'extend');
  if (!rescue && session.state === 'completed') return null;
  return (
    <AppText variant="footnote" weight="medium" color="accent" align="center" className="mt-2">
      {rescue
        ? t('focus.remainderPlanned', {
            duration: formatMinutes(rescue.minutes),
            date: formatRelativeDate(rescue.newDate ?? session.date, today),
          })
        : t('focus.abandonedNote')}
    </AppText>
  );
}

interface ResultViewProps {
  result: SessionResult;
  /** Null if there is no break, or it is over. */
  breakCountdown: Countdown | null;
}

/** The summary of the last session. */
export function ResultView({ result, breakCountdown }: ResultViewProps) {
  const { t } = useLocalizer();
  const { session, earnedXp, streak } = result;
  const task = useTask(session.taskId);
  const focusMin = toWholeMinutes(session.actualFocusSec);
  return (
    <>
      <ScrollView
        contentContainerStyle={[STACK_CONTENT_STYLE, { justifyContent: 'center', paddingTop: 24 }]}
      >
        <ResultEmblem session={session} />
        <AppText role="heading" variant="title" align="center">
          {focusMin > 0 ? t('focus.resultTitle', { count: focusMin }) : t('focus.sessionEnded')}
        </AppText>
        <AppText color="secondary" align="center" numberOfLines={2}>
          {task?.title}
        </AppText>
        <OutcomeNote session={session} />
        <View className="mt-5 gap-3">
          <View className="flex-row gap-3">
            <FigureCard
              value={t('focus.xpGain', { xp: earnedXp })}
              label={t('focus.earned')}
              color="accent"
            />
            <FigureCard
              value={t('common.days', { count: streak })}
              label={t('focus.streak')}
              color="streak"
            />
          </View>
          <ResultRewards result={result} />
          {task && task.status !== 'archived' && <MarkDoneRow task={task} />}
        </View>
      </ScrollView>
      <ScreenFooter>
        {breakCountdown ? <BreakActions countdown={breakCountdown} /> : <FollowUpActions />}
      </ScreenFooter>
    </>
  );
}
