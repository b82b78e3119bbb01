import { createUpgradeServices } from '@/root/services/upgradeServices';
import type { UpgradeServices } from '@/shared/services/upgradeServices';

import type { DevEnvironment } from '../devEnvironment';
import { previewUpgradeServices } from '../fakes/previewUpgradeServices';

/** The native module loads when `createUpgradeServices` is called, not when it is imported. */
export function createDevUpgradeServices({ isPreview }: DevEnvironment): UpgradeServices {
  return isPreview ? previewUpgradeServices : createUpgradeServices();
}
