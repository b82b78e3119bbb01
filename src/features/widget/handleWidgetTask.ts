import { syncAlerts } from '@/features/notifications/syncAlerts';
import type { Runtime } from '@/shared/store/runtime';

import { consumeStartRequest } from './startLink';
import { getWidgetContext } from './widgetContext';
import { createUnavailableSnapshot } from './widgetSnapshot';
import { createWidgetTimeline } from './widgetTimeline';

/**
 * Runs when Android adds, resizes or refreshes a widget, and with `startParameters` when its play
 * button is pressed. It needs no screen, and resolves only after every effect, since Android may
 * then end the process.
 */
export async function handleWidgetTask(
  runtime: Runtime,
  startParameters?: Record<string, unknown>,
): Promise<void> {
  const { store, actions, services } = runtime;
  await actions.loadData();
  if (store.getState().loadStatus !== 'ready') {
    const current = createUnavailableSnapshot(getWidgetContext(runtime));
    return services.publishWidget({ current, upcoming: [] });
  }
  actions.refreshTime();
  if (startParameters) consumeStartRequest(runtime, startParameters);
  await actions.saveChanges();
  await syncAlerts(runtime);
  await services.publishWidget(createWidgetTimeline(getWidgetContext(runtime)));
}
