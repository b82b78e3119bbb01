import Check from 'lucide-react-native/icons/check';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Button } from '@/shared/components/Button';
import { useLocalizer } from '@/shared/i18n/LocalizerContext';
import { goBack } from '@/shared/navigation/goBack';
import { useServices } from '@/shared/store/RuntimeContext';

import { BillingNotice } from './BillingNotice';
import { UpgradeLayout } from './UpgradeLayout';

/** The Upgrade screen of an upgraded user. It needs no network. */
export function SubscriptionView() {
  const { t } = useLocalizer();
  const { billing } = useServices();
  const [hasManageFailed, setHasManageFailed] = useState(false);
  const title = t('upgrade.activeTitle');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  async function openSubscriptionSettings(): Promise<void> {
    setHasManageFailed(false);
    const isOpened = await billing.openSubscriptionSettings();
    setHasManageFailed(!isOpened);
  }

  return (
    <UpgradeLayout
      icon={Check}
      title={title}
      subtitle={t('upgrade.activeSubtitle')}
      renewalTerms={t('upgrade.activeTerms')}
      footer={
        <>
          {hasManageFailed && <BillingNotice kind="manageFailed" />}
          <Button label={t('upgrade.continue')} onPress={goBack} />
          <Button variant="plain" label={t('upgrade.manage')} onPress={openSubscriptionSettings} />
        </>
      }
    />
  );
}
