import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { createSessionEndingAt } from '@/domain/history/sessionEntry';
import type { Session } from '@/domain/schemas/session';
import { NotFoundScreen } from '@/shared/layouts/NotFoundScreen';
import { StackScreen } from '@/shared/layouts/StackScreen';
import { useRuntime, useTask } from '@/shared/store/RuntimeContext';

import { PendingHistory } from './PendingHistory';
import { SessionEditor } from './SessionEditor';
import { useTaskSessions } from './useTaskSessions';

export function LogSessionScreen() {
  const { id: taskId } = useLocalSearchParams<{ id: string }>();
  const { services, store } = useRuntime();
  const task = useTask(taskId);
  const [session] = useState(() =>
    createSessionEndingAt(
      services.clock.getNowMs(),
      { id: services.createId(), taskId },
      store.getState().data.settings,
    ),
  );
  return task ? <SessionEditor session={session} isStored={false} /> : <NotFoundScreen />;
}

function StoredSessionEditor({ initialSession }: { initialSession: Session | undefined }) {
  // Read once, so that the form stays on screen while it closes after Delete.
  const [session] = useState(initialSession);
  return session ? <SessionEditor session={session} isStored /> : <NotFoundScreen />;
}

export function CorrectSessionScreen() {
  const { id: taskId, sessionId } = useLocalSearchParams<{ id: string; sessionId: string }>();
  const sessions = useTaskSessions(taskId);
  if (sessions === null) {
    return (
      <StackScreen>
        <PendingHistory />
      </StackScreen>
    );
  }
  return <StoredSessionEditor initialSession={sessions.find(({ id }) => id === sessionId)} />;
}
