import type { Settings } from '@/domain/schemas/settings';
import type { StartRequest } from '@/shared/services/widgetServices';
import type { Runtime } from '@/shared/store/runtime';

export function createStartRequest(taskId: string, settings: Settings): StartRequest {
  return { task: taskId, sequence: String(settings.startLinkSequence) };
}

export function createStartPath({ task, sequence }: StartRequest): string {
  return `/start?task=${encodeURIComponent(task)}&sequence=${sequence}`;
}

/**
 * Starts the default preset if the untrusted `parameters` carry the current sequence number and
 * the id of an open task. Returns true if a session started.
 *
 * The sequence number is consumed even if the start is refused, because Android delivers the
 * launch link again at a later relaunch, when the start would succeed.
 */
export function consumeStartRequest(
  { store, actions }: Runtime,
  { task, sequence }: Record<string, unknown>,
): boolean {
  const { startLinkSequence } = store.getState().data.settings;
  if (typeof task !== 'string' || sequence !== String(startLinkSequence)) return false;
  actions.updateSettings({ startLinkSequence: startLinkSequence + 1 });
  return actions.startSession(task);
}
