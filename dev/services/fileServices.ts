import type { FileServices } from '@/shared/services/fileServices';

import { createBrowserFileServices } from '../fakes/browserFiles';

export function createDevFileServices(isPreview: boolean): FileServices {
  if (isPreview) return createBrowserFileServices();
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const deviceModule: typeof import('@/root/services/fileServices') = require('@/root/services/fileServices');
  return deviceModule.createFileServices();
}
