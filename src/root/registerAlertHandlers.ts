import { handleNotifierEvent } from '@/features/notifications/handleNotifierEvent';
import type { Runtime } from '@/shared/store/runtime';

/** Call it from the entry file: Android starts the process for an event, with no screen mounted. */
export function registerAlertHandlers(runtime: Runtime): void {
  runtime.services.notifier.registerEventHandler((event) => handleNotifierEvent(runtime, event));
}
