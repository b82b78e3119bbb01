import { AdPlaceholder } from '../../dev/fakes/AdPlaceholder';
import { createFakeBilling } from '../../dev/fakes/billing';

export function createFakeUpgradeServices() {
  return { billing: createFakeBilling(), AdSlot: AdPlaceholder };
}
