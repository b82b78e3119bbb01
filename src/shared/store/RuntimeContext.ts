import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Settings } from '@/domain/schemas/settings';
import type { Task } from '@/domain/schemas/task';
import { findTask } from '@/domain/tasks/taskBuckets';
import type { Services } from '@/shared/services/services';

import type { AppState } from './appState';
import type { Actions, Runtime } from './runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useActions(): Actions {
  return useRuntime().actions;
}

/** `selector` must return a primitive or a reference that is stable while its inputs are. */
export function useAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  return useStore(useRuntime().store, selector);
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useAppState((state) => state.data.settings[name]);
}

/** Returns false while `data` lacks closed tasks and older sessions. */
export function useIsHistoryLoaded(): boolean {
  return useAppState((state) => state.historyStatus === 'ready');
}

export function useTask(taskId: string | null | undefined): Task | undefined {
  return useAppState((state) => (taskId ? findTask(state.data.taskBuckets, taskId) : undefined));
}
