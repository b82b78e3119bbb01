import type { AppData } from '@/domain/appData';
import { endExpiredSession } from '@/domain/timer/sessionEnd';
import { createLocalizer, type Localizer } from '@/shared/i18n/localizer';
import type { Runtime } from '@/shared/store/runtime';

/** The inputs of every widget state. */
export interface WidgetContext {
  data: AppData;
  nowMs: number;
  localizer: Localizer;
}

/** Returns `context` as it is at `nowMs`, if the user does nothing until then. */
export function advanceContext(context: WidgetContext, nowMs: number): WidgetContext {
  return { ...context, nowMs, data: endExpiredSession(context.data, nowMs) };
}

export function getWidgetContext({ store, services }: Runtime): WidgetContext {
  const { data } = store.getState();
  const nowMs = services.clock.getNowMs();
  const localizer = createLocalizer(data.settings, services.getDeviceLocale().uses24HourClock);
  return { data: endExpiredSession(data, nowMs), nowMs, localizer };
}
