import { ProPromotion } from '@/features/upgrade/ProPromotion';
import { createStoreBilling } from '@/features/upgrade/storeBilling';
import type { UpgradeServices } from '@/shared/services/upgradeServices';

import { requireStoreModule } from '../../../modules/store-billing';

export function createUpgradeServices(): UpgradeServices {
  return { billing: createStoreBilling(requireStoreModule()), AdSlot: ProPromotion };
}
