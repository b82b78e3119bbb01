import Sparkles from 'lucide-react-native/icons/sparkles';

import { Button } from '@/shared/components/Button';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import type { Offer } from '@/shared/services/billing';

import { BillingNotice, type BillingNoticeKind } from './BillingNotice';
import { UpgradeLayout } from './UpgradeLayout';
import { useCheckout } from './useCheckout';
import { useOffer, type OfferState } from './useOffer';

function getOfferNotice(offer: OfferState): BillingNoticeKind | null {
  if (offer === 'offline') return 'offline';
  return offer === 'failed' ? 'offerFailed' : null;
}

/** The Upgrade screen of a free user. */
export function OfferView() {
  const { t } = useLocalizer();
  const { offer, reloadOffer } = useOffer();
  const { activeRequest, notice, sendRequest, clearNotice } = useCheckout();
  const visibleNotice = notice ?? getOfferNotice(offer);

  function getPurchaseLabel({ price, period }: Offer): string {
    if (activeRequest === 'purchase') return t('upgrade.purchasing');
    const recurringPrice = t(`upgrade.price_${period.unit}`, { price, count: period.count });
    return t('upgrade.purchase', { recurringPrice });
  }

  function getMainButtonProps() {
    if (offer === 'loading') return { label: t('upgrade.loadingOffer'), isLoading: true };
    if (offer === 'offline' || offer === 'failed') {
      return {
        label: t('common.retry'),
        onPress: () => {
          clearNotice();
          reloadOffer();
        },
      };
    }
    return {
      label: getPurchaseLabel(offer),
      isLoading: activeRequest === 'purchase',
      onPress: () => sendRequest('purchase'),
    };
  }

  return (
    <UpgradeLayout
      icon={Sparkles}
      title={t('upgrade.proName')}
      subtitle={t('upgrade.tagline')}
      renewalTerms={t('upgrade.renewalTerms')}
      footer={
        <>
          {visibleNotice && <BillingNotice kind={visibleNotice} />}
          <Button disabled={activeRequest === 'restore'} {...getMainButtonProps()} />
          <Button
            variant="plain"
            label={t('upgrade.restore')}
            isLoading={activeRequest === 'restore'}
            disabled={activeRequest === 'purchase'}
            onPress={() => sendRequest('restore')}
          />
        </>
      }
    />
  );
}
