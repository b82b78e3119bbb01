import type { AppData } from '@/domain/appData';
import { createRuntime } from '@/shared/store/runtime';

import { TEST_DEVICE_LOCALE } from '../builders';
import { FakeStorage } from '../fakes/storage';

/** Resolves `promise` while fake timers run. */
export async function runTimersUntil<Result>(promise: Promise<Result> | Result): Promise<Result> {
  let isSettled = false;
  const result = Promise.resolve(promise).finally(() => (isSettled = true));
  while (!isSettled) await jest.advanceTimersByTimeAsync(1);
  return result;
}

/** Opens a copy of `values` with the real store, without subscribers, and loads the history. */
export async function openStorageCopy(values: Map<string, string>, clock, createId: () => string) {
  const storage = new FakeStorage(new Map(values));
  const runtime = createRuntime({
    storage,
    clock,
    createId,
    getDeviceLocale: () => TEST_DEVICE_LOCALE,
  });
  await runtime.actions.loadData();
  await runTimersUntil(runtime.actions.loadHistory());
  await runtime.actions.saveChanges();
  return { ...runtime, storage, getData: () => normalizeData(runtime.store.getState().data) };
}

/** Removes empty months, which are not stored. */
function normalizeData(data: AppData): AppData {
  const months = Object.entries(data.sessionsByMonth).filter(([, sessions]) => sessions.length > 0);
  return { ...data, sessionsByMonth: Object.fromEntries(months) };
}

export function createIdSequence() {
  let idNumber = 0;
  return () => `generated-${++idNumber}`;
}
