import type { Runtime } from '@/shared/store/runtime';

/** An iOS widget runs no app code. See registerWidgetHandlers.android.ts for Android. */
export function registerWidgetHandlers(_runtime: Runtime): void {}
