import type { Runtime } from '@/shared/store/runtime';

export function registerAlertHandlers(_runtime: Runtime): void {}
