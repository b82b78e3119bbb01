import type { Runtime } from '@/shared/store/runtime';

export function registerWidgetHandlers(_runtime: Runtime): void {}
