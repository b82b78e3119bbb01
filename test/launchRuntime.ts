import type { AppData } from '@/domain/appData';
import { startRuntime } from '@/root/startRuntime';
import { createRuntime } from '@/shared/store/runtime';

import { toStoredEntries } from './builders';
import { createFakeServices, type FakeServices } from './fakes/services';

export interface LaunchOptions {
  /** Stored before the launch. Omit it for a fresh install. */
  data?: AppData;
  /** Replaces fakes. Pass the `services` of an earlier launch to relaunch on the same device. */
  services?: Partial<FakeServices>;
}

const stopFunctions = new Set<() => void>();

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  for (const stop of stopFunctions) stop();
  stopFunctions.clear();
  jest.clearAllTimers();
});

/** Runs pending promises, and the timers that are due within `durationMs`. */
export async function flushAsyncWork(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** Starts the real store and its subscribers on fakes, without a screen. Uses fake timers. */
export async function launchRuntime({ data, services: overrides }: LaunchOptions = {}) {
  const services = { ...createFakeServices(), ...overrides };
  for (const [key, text] of data ? toStoredEntries(data) : [])
    services.storage.values.set(key, text);
  const runtime = createRuntime(services);
  const stop = startRuntime(runtime);
  stopFunctions.add(stop);
  await flushAsyncWork();
  return { ...runtime, stop, getData: () => runtime.store.getState().data };
}
