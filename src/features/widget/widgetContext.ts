import type { AppData } from '@/domain/appData';
import { endExpiredSession } from '@/domain/timer/sessionEnd';
import { getCurrentLocalizer } from '@/shared/i18n/currentLocalizer';
import type { Localizer } from '@/shared/i18n/localizer';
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

export function getWidgetContext(runtime: Runtime): WidgetContext {
  const nowMs = runtime.services.clock.getNowMs();
  const data = endExpiredSession(runtime.store.getState().data, nowMs);
  return { data, nowMs, localizer: getCurrentLocalizer(runtime) };
}
