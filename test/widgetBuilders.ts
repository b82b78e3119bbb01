import { MINUTE_MS } from '@/domain/time';
import type { WidgetContext } from '@/features/widget/widgetContext';
import { createLocalizer } from '@/shared/i18n/localizer';

import { buildActiveSession, buildData, buildTask, NOW_MS, type DataFields } from './builders';

const tasks = [buildTask({ id: 'task', energy: 'high', estimateMin: 40 })];
const pausedFields = { accumulatedMs: 10 * MINUTE_MS, runningSinceMs: null, pausedAtMs: NOW_MS };
const breakPeriod = { taskId: 'task', startedAtMs: NOW_MS, endsAtMs: NOW_MS + 5 * MINUTE_MS };

/** The data that produces each widget state at `NOW_MS`. */
export const WIDGET_STATE_FIELDS = {
  empty: {},
  next: { tasks },
  running: { tasks, timer: { session: buildActiveSession() } },
  paused: { tasks, timer: { session: buildActiveSession(pausedFields) } },
  break: { tasks, timer: { breakPeriod } },
} satisfies Record<string, DataFields>;

export type WidgetStateName = keyof typeof WIDGET_STATE_FIELDS;
export const WIDGET_STATE_NAMES = Object.keys(WIDGET_STATE_FIELDS) as WidgetStateName[];

export function buildWidgetContext(state: WidgetStateName, fields: DataFields = {}): WidgetContext {
  const data = buildData({ ...WIDGET_STATE_FIELDS[state], ...fields });
  return { data, nowMs: NOW_MS, localizer: createLocalizer(data.settings, true) };
}
