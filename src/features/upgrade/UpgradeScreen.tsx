import { NightScreen } from '@/shared/layouts/NightScreen';
import { useSetting } from '@/shared/store/RuntimeContext';

import { OfferView } from './OfferView';
import { SubscriptionView } from './SubscriptionView';

export function UpgradeScreen() {
  const isPro = useSetting('isPro');
  return <NightScreen>{isPro ? <SubscriptionView /> : <OfferView />}</NightScreen>;
}
