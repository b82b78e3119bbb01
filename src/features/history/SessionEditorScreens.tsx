import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { createSessionEndingAt } from '@/domain/history/sessionEntry';
import type { Session } from '@/domain/schemas/session';
import type { Task } from '@/domain/schemas/task';
import { RouteTaskGate } from '@/features/tasks/RouteTaskGate';
import { NotFoundScreen } from '@/shared/layouts/NotFoundScreen';
import { useRuntime } from '@/shared/store/RuntimeContext';

import { PendingHistoryScreen } from './PendingHistory';
import { SessionEditor } from './SessionEditor';
import { useTaskSessions } from './useTaskSessions';

function NewSessionEditor({ task }: { task: Task }) {
  const { services, store } = useRuntime();
  const [session] = useState(() =>
    createSessionEndingAt(
      services.clock.getNowMs(),
      { id: services.createId(), taskId: task.id },
      store.getState().data.settings,
    ),
  );
  return <SessionEditor session={session} isStored={false} />;
}

export function LogSessionScreen() {
  return <RouteTaskGate screen={NewSessionEditor} />;
}

function StoredSessionEditor({ initialSession }: { initialSession: Session | undefined }) {
  // Read once, so that the form stays on screen while it closes after Delete.
  const [session] = useState(initialSession);
  return session ? <SessionEditor session={session} isStored /> : <NotFoundScreen />;
}

export function CorrectSessionScreen() {
  const { id: taskId, sessionId } = useLocalSearchParams<{ id: string; sessionId: string }>();
  const sessions = useTaskSessions(taskId);
  if (sessions === null) return <PendingHistoryScreen />;
  return <StoredSessionEditor initialSession={sessions.find(({ id }) => id === sessionId)} />;
}
