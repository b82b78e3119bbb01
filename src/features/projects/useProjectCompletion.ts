import {
  calculateCompletionPercent,
  countCompletedProjectSessions,
} from '@/domain/tasks/projectCompletion';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { useAppState } from '@/shared/store/RuntimeContext';

/** Returns a project's completion. It has no figures until the whole history is loaded. */
export function useProjectCompletion(projectId: string, plannedCount: number) {
  const { t } = useLocalizer();
  const completedCount = useAppState(({ historyStatus, data }) =>
    historyStatus === 'ready' ? countCompletedProjectSessions(data, projectId) : null,
  );
  if (completedCount === null) {
    const sessionsText = t('history.sessionCount', { count: plannedCount });
    return { fraction: 0, percentText: '–', sessionsText };
  }
  const percent = calculateCompletionPercent(completedCount, plannedCount);
  return {
    fraction: percent / 100,
    percentText: t('common.percent', { value: percent }),
    sessionsText: t('projects.sessionProgress', { done: completedCount, count: plannedCount }),
  };
}
