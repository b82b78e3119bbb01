import type { AlertServices } from '@/shared/services/alertServices';

import type { DevEnvironment } from '../devEnvironment';

export function createDevAlertServices(_environment: DevEnvironment): AlertServices {
  return {};
}
