import type { UpgradeServices } from '@/shared/services/upgradeServices';

import type { DevEnvironment } from '../devEnvironment';

export function createDevUpgradeServices(_environment: DevEnvironment): UpgradeServices {
  return {};
}
