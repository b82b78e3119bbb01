import type { WidgetTimeline } from '@/shared/services/widgetServices';

import { advanceContext, type WidgetContext } from './widgetContext';
import { createWidgetSnapshot } from './widgetSnapshot';

/** Returns the current state, and the state after each countdown that ends without the app. */
export function createWidgetTimeline(context: WidgetContext): WidgetTimeline {
  const current = createWidgetSnapshot(context);
  if (!current.countdown) return { current, upcoming: [] };
  const atMs = current.countdown.endMs;
  const later = createWidgetTimeline(advanceContext(context, atMs));
  return { current, upcoming: [{ atMs, snapshot: later.current }, ...later.upcoming] };
}
