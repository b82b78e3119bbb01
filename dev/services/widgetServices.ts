import type { WidgetServices } from '@/shared/services/widgetServices';

import type { DevEnvironment } from '../devEnvironment';

export function createDevWidgetServices(_environment: DevEnvironment): WidgetServices {
  return {};
}
