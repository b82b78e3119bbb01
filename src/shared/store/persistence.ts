import type { AppData } from '@/domain/appData';
import { shiftMonth, toMonthKey } from '@/domain/dateKey';
import { SECOND_MS } from '@/domain/time';
import { yieldToEventLoop } from '@/shared/async/yieldToEventLoop';
import { NewerFormatError, type Repository } from '@/shared/storage/repository';
import type { HistoryShard } from '@/shared/storage/shards';

import type { AppStore } from './appState';

const WRITE_RETRY_DELAY_MS = 5 * SECOND_MS;

/** Connects the store to the repository, and runs the repository's operations in order. */
export function createPersistence(store: AppStore, repository: Repository) {
  let queue: Promise<unknown> = Promise.resolve();
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;
  let historyLoad: Promise<boolean> | null = null;

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = queue.then(operation);
    queue = result.catch(() => undefined);
    return result;
  }

  function publishShards(shards: HistoryShard[]): void {
    store.setState((state) => ({
      data: repository.mergeShards(state.data, shards),
      hasSkippedRecords: state.hasSkippedRecords || repository.hasDamagedValues(),
    }));
  }

  /** Loads the history that the next write would overwrite, then passes the data to `write`. */
  async function writeWithoutConflicts(write: (data: AppData) => Promise<void>): Promise<void> {
    const { data } = store.getState();
    const conflictingKeys = repository.listConflictingKeys(data);
    if (conflictingKeys.length === 0) return write(data);
    publishShards(await repository.readShards(conflictingKeys));
    // An action during the read can have caused another conflict.
    return writeWithoutConflicts(write);
  }

  /** Runs `write` on the latest data. Resolves to false on a failure, and schedules a retry. */
  function runWrite(write: (data: AppData) => Promise<void>): Promise<boolean> {
    return enqueueOperation(async () => {
      if (store.getState().loadStatus !== 'ready') return false;
      clearTimeout(retryTimeout);
      try {
        await writeWithoutConflicts(write);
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
    return enqueueOperation(async () => {
      const { loadStatus, data: defaults, today } = store.getState();
      if (loadStatus === 'ready') return;
      try {
        const data = await repository.open(defaults, shiftMonth(toMonthKey(today), -1));
        store.setState({
          hasSkippedRecords: repository.hasDamagedValues(),
          historyStatus: repository.listUnloadedKeys().length > 0 ? 'loading' : 'ready',
        });
        onLoad(data);
      } catch (error) {
        store.setState({
          loadStatus: error instanceof NewerFormatError ? 'newerFormat' : 'failed',
        });
      }
    });
  }

  async function loadRemainingShards(): Promise<boolean> {
    store.setState({ historyStatus: 'loading' });
    try {
      // One shard per task of the event loop, so that taps and writes run in between. Screens
      // render once, at the end.
      const shards: HistoryShard[] = [];
      for (const key of repository.listUnloadedKeys()) {
        await yieldToEventLoop();
        shards.push(...(await enqueueOperation(() => repository.readShards([key]))));
      }
      await enqueueOperation(async () => publishShards(shards));
      store.setState({ historyStatus: 'ready' });
      return true;
    } catch {
      store.setState({ historyStatus: 'failed' });
      return false;
    }
  }

  /** Loads the rest of the history. Resolves to false if a read fails; a later call retries. */
  async function loadHistory(): Promise<boolean> {
    const { loadStatus, historyStatus } = store.getState();
    if (loadStatus !== 'ready') return false;
    if (historyStatus === 'ready') return true;
    historyLoad ??= loadRemainingShards().finally(() => (historyLoad = null));
    return historyLoad;
  }

  /** Stores `data` in place of everything, then calls `onStored`. On a failure nothing changes. */
  async function replaceStoredData(data: AppData, onStored: () => void): Promise<boolean> {
    if (!(await loadHistory())) return false;
    return enqueueOperation(async () => {
      await repository.replace(data);
      store.setState({ hasSkippedRecords: false, hasUnsavedChanges: false });
      onStored();
      return true;
    }).catch(() => false);
  }

  return { loadRecentData, loadHistory, saveChanges, dismissSkippedRecords, replaceStoredData };
}

export type Persistence = ReturnType<typeof createPersistence>;
