import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';

import type { Task } from '@/domain/schemas/task';
import { PendingHistoryScreen } from '@/features/history/PendingHistory';
import { NotFoundScreen } from '@/shared/layouts/NotFoundScreen';
import { useIsHistoryLoaded, useTask } from '@/shared/store/RuntimeContext';

/**
 * Renders `screen` with the task of the route's `id` parameter. A closed task is absent until the
 * history is loaded, so only then is an absent task reported as not found.
 */
export function RouteTaskGate({ screen: Screen }: { screen: ComponentType<{ task: Task }> }) {
  const task = useTask(useLocalSearchParams<{ id: string }>().id);
  const isHistoryLoaded = useIsHistoryLoaded();
  if (task) return <Screen task={task} />;
  return isHistoryLoaded ? <NotFoundScreen /> : <PendingHistoryScreen />;
}
