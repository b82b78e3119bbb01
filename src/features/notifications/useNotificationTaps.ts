import { router } from 'expo-router';
import { useEffect } from 'react';

import type { AppData } from '@/domain/appData';
import { findTask } from '@/domain/tasks/taskBuckets';
import { getTimerTaskId } from '@/domain/timer/timerPhase';
import { routes } from '@/shared/navigation/routes';
import type { TapTarget } from '@/shared/services/notifier';
import { useRuntime } from '@/shared/store/RuntimeContext';

/** Returns null if the notification's timer or task is gone. An active session takes priority. */
function getTapRoute(target: TapTarget, { timer, taskBuckets }: AppData): string | null {
  if (timer.session) return routes.focus;
  if (target.screen === 'focus') return getTimerTaskId(timer) === null ? null : routes.focus;
  const isOpen = findTask(taskBuckets, target.taskId)?.status === 'open';
  return isOpen ? routes[target.screen](target.taskId) : null;
}

/** Opens the screen of a tapped notification, including the one that launched the app. */
export function useNotificationTaps(): void {
  const { store, services } = useRuntime();
  useEffect(
    () =>
      services.notifier.subscribeToTaps((target) => {
        const route = getTapRoute(target, store.getState().data);
        if (route) router.navigate(route);
      }),
    [store, services],
  );
}
