import { createStore } from 'zustand/vanilla';

import { createEmptyData } from '@/domain/appData';
import { getDateKey } from '@/domain/dateKey';
import type { FreeLimit } from '@/domain/freeLimits';
import type { CoreServices, Services } from '@/shared/services/services';
import { Repository } from '@/shared/storage/repository';

import { createHistoryActions } from './actions/historyActions';
import { createPlanActions } from './actions/planActions';
import { createSettingsActions } from './actions/settingsActions';
import { createTaskActions } from './actions/taskActions';
import { createTimerActions } from './actions/timerActions';
import type { AppState, AppStore } from './appState';
import { createDispatcher } from './dispatcher';
import { createPersistence } from './persistence';

function createActions(store: AppStore, services: CoreServices) {
  const persistence = createPersistence(store, new Repository(services.storage, services.createId));
  const dispatcher = createDispatcher(store, persistence, services);
  return {
    ...createTaskActions(dispatcher),
    ...createTimerActions(dispatcher),
    ...createPlanActions(dispatcher),
    ...createHistoryActions(dispatcher),
    ...createSettingsActions(dispatcher),
    loadData: dispatcher.loadData,
    replaceData: dispatcher.replaceData,
    refreshTime: dispatcher.refreshTime,
    loadHistory: persistence.loadHistory,
    saveChanges: persistence.saveChanges,
    dismissSkippedRecords: persistence.dismissSkippedRecords,
    deleteAllData: () => dispatcher.replaceData(createEmptyData(services.getDeviceLocale())),
    /** Requests the upgrade prompt for `reachedLimit`, or clears the request with null. */
    setReachedLimit: (reachedLimit: FreeLimit | null) => store.setState({ reachedLimit }),
  };
}

export type Actions = ReturnType<typeof createActions>;

/** One instance per process, shared by the screens and the background handlers. */
export interface Runtime<AvailableServices extends CoreServices = Services> {
  services: AvailableServices;
  store: AppStore;
  actions: Actions;
}

export function createRuntime<AvailableServices extends CoreServices>(
  services: AvailableServices,
): Runtime<AvailableServices> {
  const store = createStore<AppState>(() => ({
    loadStatus: 'loading',
    historyStatus: 'loading',
    hasUnsavedChanges: false,
    hasSkippedRecords: false,
    data: createEmptyData(services.getDeviceLocale()),
    today: getDateKey(services.clock.getNowMs()),
    timerPhase: 'idle',
    reachedLimit: null,
  }));
  return { services, store, actions: createActions(store, services) };
}
