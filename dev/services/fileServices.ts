import type { FileServices } from '@/shared/services/fileServices';

import type { DevEnvironment } from '../devEnvironment';

export function createDevFileServices(_environment: DevEnvironment): FileServices {
  return {};
}
