import type { AppData, RuleContext } from '@/domain/appData';
import { getDateKey } from '@/domain/dateKey';
import type { FreeLimit } from '@/domain/freeLimits';
import { endExpiredSession } from '@/domain/timer/sessionEnd';
import { getTimerPhase } from '@/domain/timer/timerPhase';
import type { CoreServices } from '@/shared/services/services';

import type { AppStore } from './appState';
import type { Persistence } from './persistence';

/** Returns the next data, or the name of the free limit that refuses the change. */
export type Rule = (data: AppData, context: RuleContext) => AppData | FreeLimit;

/** The only code that changes `AppState.data` after a user action. */
export function createDispatcher(
  store: AppStore,
  persistence: Persistence,
  { clock, createId }: Pick<CoreServices, 'clock' | 'createId'>,
) {
  function publishData(data: AppData, nowMs = clock.getNowMs()): void {
    const state = store.getState();
    const today = getDateKey(nowMs, data.settings.dayStartHour);
    const timerPhase = getTimerPhase(data.timer, nowMs);
    if (data === state.data && today === state.today && timerPhase === state.timerPhase) return;
    store.setState({ data, today, timerPhase, loadStatus: 'ready' });
  }

  /**
   * Ends an expired session, applies `rule`, and starts writing the changed shards.
   * Returns false if `rule` changed nothing or a free limit refused it.
   */
  function dispatch(rule: Rule): boolean {
    const { loadStatus, data: previousData } = store.getState();
    if (loadStatus !== 'ready') return false;
    const nowMs = clock.getNowMs();
    const currentData = endExpiredSession(previousData, nowMs);
    const today = getDateKey(nowMs, currentData.settings.dayStartHour);
    const result = rule(currentData, { nowMs, today, createId });
    const nextData = typeof result === 'string' ? currentData : result;

    publishData(nextData, nowMs);
    if (typeof result === 'string') store.setState({ reachedLimit: result });
    if (nextData !== previousData) void persistence.saveChanges();
    return nextData !== currentData;
  }

  /** Dispatches a rule that needs the whole history. Resolves to false if the history cannot be read. */
  async function dispatchWithHistory(rule: Rule): Promise<boolean> {
    return (await persistence.loadHistory()) && dispatch(rule);
  }

  /** Applies the passage of time: the end of a session or break, and a new day. */
  function refreshTime(): void {
    dispatch((data) => data);
  }

  function loadData(): Promise<void> {
    return persistence.loadRecentData((data) => {
      const nowMs = clock.getNowMs();
      const currentData = endExpiredSession(data, nowMs);
      publishData(currentData, nowMs);
      if (currentData !== data) void persistence.saveChanges();
    });
  }

  /**
   * Atomically replaces all data, except the upgraded status and the start link's sequence number,
   * which must not make an opened link valid again. Resolves to false on a failure.
   */
  function replaceData(data: AppData): Promise<boolean> {
    const { isPro, proCheckedAt, startLinkSequence } = store.getState().data.settings;
    const settings = { ...data.settings, isPro, proCheckedAt, startLinkSequence };
    const nextData = { ...data, settings };
    return persistence.replaceStoredData(nextData, () => publishData(nextData));
  }

  return { dispatch, dispatchWithHistory, refreshTime, loadData, replaceData };
}

export type Dispatcher = ReturnType<typeof createDispatcher>;
