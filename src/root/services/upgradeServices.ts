import type { UpgradeServices } from '@/shared/services/upgradeServices';

export function createUpgradeServices(): UpgradeServices {
  return {};
}
