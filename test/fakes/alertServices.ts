import { createFakeAppVisibility } from './appVisibility';
import { createFakeNotifier } from './notifier';

export function createFakeAlertServices() {
  return {
    notifier: createFakeNotifier(),
    appVisibility: createFakeAppVisibility(),
    playChime: jest.fn(),
  };
}
