import type { AppState } from '@/shared/store/appState';
import type { Runtime } from '@/shared/store/runtime';

import { createLiveActivityContent } from './liveActivityContent';
import { getWidgetContext } from './widgetContext';
import { createWidgetTimeline } from './widgetTimeline';

/** Wraps `publish` so that calls run in order, and a value equal to the last one is skipped. */
function createChangePublisher<Value>(publish: (value: Value) => Promise<void>) {
  let lastJson: string | null = null;
  let queue = Promise.resolve();
  return (value: Value): void => {
    const json = JSON.stringify(value);
    if (json === lastJson) return;
    lastJson = json;
    queue = queue
      .then(() => publish(value))
      // iOS refuses a Live Activity in the background or if the user turned them off.
      // The next synchronization retries.
      .catch(() => {
        lastJson = null;
      });
  };
}

function hasWidgetInputChanged(state: AppState, previous: AppState): boolean {
  return (
    state.timerPhase !== previous.timerPhase ||
    state.data.timer !== previous.data.timer ||
    state.data.settings !== previous.data.settings ||
    state.data.taskBuckets !== previous.data.taskBuckets
  );
}

/**
 * Publishes the home screen widget and the Live Activity at launch, on a state change and on
 * foreground. Returns a function that stops it.
 */
export function startWidgetSync(runtime: Runtime): () => void {
  const { store, services } = runtime;
  const publishWidget = createChangePublisher(services.publishWidget);
  const publishLiveActivity = createChangePublisher(services.publishLiveActivity);

  function syncWidgets(): void {
    const context = getWidgetContext(runtime);
    publishWidget(createWidgetTimeline(context));
    publishLiveActivity(createLiveActivityContent(context));
  }

  const unsubscribeFromClock = services.clock.subscribe(syncWidgets);
  const unsubscribeFromStore = store.subscribe((state, previous) => {
    if (hasWidgetInputChanged(state, previous)) syncWidgets();
  });
  syncWidgets();

  return () => {
    unsubscribeFromClock();
    unsubscribeFromStore();
  };
}
