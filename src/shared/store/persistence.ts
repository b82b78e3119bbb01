import type { AppData } from '@/domain/appData';
import { upsertById } from '@/domain/collections';
import { shiftMonth, toMonthKey, type MonthKey } from '@/domain/dateKey';
import { SECOND_MS } from '@/domain/time';
import { NewerFormatError, type Repository } from '@/shared/storage/repository';

import type { AppStore } from './appState';

const WRITE_RETRY_DELAY_MS = 5 * SECOND_MS;

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Connects the store to the repository, and runs the repository's operations in order. */
export function createPersistence(store: AppStore, repository: Repository) {
  let queue: Promise<unknown> = Promise.resolve();
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;
  let historyLoad: Promise<boolean> | null = null;

  function enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = queue.then(operation);
    queue = result.catch(() => undefined);
    return result;
  }

  /** Loads `months` into the store, and keeps the sessions that were added to them meanwhile. */
  async function mergeMonths(months: MonthKey[]): Promise<void> {
    const loadedMonths = await repository.loadMonths(months);
    const { data } = store.getState();
    const sessionsByMonth = { ...data.sessionsByMonth };
    for (const [month, sessions] of Object.entries(loadedMonths)) {
      sessionsByMonth[month] = (sessionsByMonth[month] ?? []).reduce(upsertById, sessions);
    }
    store.setState({ data: { ...data, sessionsByMonth } });
    if (repository.hasDamagedValues()) store.setState({ hasSkippedRecords: true });
  }

  /** Runs `write` on the latest data. Resolves to false on a failure, and schedules a retry. */
  function runWrite(write: (data: AppData) => Promise<void>): Promise<boolean> {
    return enqueue(async () => {
      if (store.getState().loadStatus !== 'ready') return false;
      clearTimeout(retryTimeout);
      try {
        const conflictingMonths = repository.listConflictingMonths(store.getState().data);
        if (conflictingMonths.length > 0) await mergeMonths(conflictingMonths);
        await write(store.getState().data);
        if (store.getState().hasUnsavedChanges) store.setState({ hasUnsavedChanges: false });
        return true;
      } catch {
        store.setState({ hasUnsavedChanges: true });
        retryTimeout = setTimeout(saveChanges, WRITE_RETRY_DELAY_MS);
        return false;
      }
    });
  }

  /** Resolves to true once every change made so far is stored, or to false if the write fails. */
  function saveChanges(): Promise<boolean> {
    return runWrite((data) => repository.save(data));
  }

  function dismissSkippedRecords(): Promise<boolean> {
    store.setState({ hasSkippedRecords: false });
    return runWrite((data) => repository.saveAndRepair(data));
  }

  /** Reads the data that Today needs, and passes it to `onLoad`. Does nothing once it is loaded. */
  function loadRecentData(onLoad: (data: AppData) => void): Promise<void> {
    return enqueue(async () => {
      const { loadStatus, data: defaults, today } = store.getState();
      if (loadStatus === 'ready') return;
      try {
        const data = await repository.open(defaults, shiftMonth(toMonthKey(today), -1));
        store.setState({
          hasSkippedRecords: repository.hasDamagedValues(),
          historyStatus: repository.listUnloadedMonths().length > 0 ? 'loading' : 'ready',
        });
        onLoad(data);
      } catch (error) {
        store.setState({
          loadStatus: error instanceof NewerFormatError ? 'newerFormat' : 'failed',
        });
      }
    });
  }

  async function loadRemainingMonths(): Promise<boolean> {
    store.setState({ historyStatus: 'loading' });
    try {
      // One month per task of the event loop, so that taps and writes run in between.
      for (const month of repository.listUnloadedMonths()) {
        await yieldToEventLoop();
        await enqueue(() => mergeMonths([month]));
      }
      store.setState({ historyStatus: 'ready' });
      return true;
    } catch {
      store.setState({ historyStatus: 'failed' });
      return false;
    }
  }

  /** Loads the older months. Resolves to false if a read fails; a later call retries. */
  async function loadHistory(): Promise<boolean> {
    const { loadStatus, historyStatus } = store.getState();
    if (loadStatus !== 'ready') return false;
    if (historyStatus === 'ready') return true;
    historyLoad ??= loadRemainingMonths().finally(() => (historyLoad = null));
    return historyLoad;
  }

  /** Stores `data` in place of everything, then calls `onStored`. On a failure nothing changes. */
  async function replaceStoredData(data: AppData, onStored: () => void): Promise<boolean> {
    if (!(await loadHistory())) return false;
    const isStored = await enqueue(async () => {
      await repository.replace(data);
      store.setState({ hasSkippedRecords: false });
      onStored();
      return true;
    }).catch(() => false);
    // After a failure this reverts a replacement that was committed but not fully applied.
    await saveChanges();
    return isStored;
  }

  return { loadRecentData, loadHistory, saveChanges, dismissSkippedRecords, replaceStoredData };
}

export type Persistence = ReturnType<typeof createPersistence>;
