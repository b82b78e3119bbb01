import { useServices } from '@/shared/store/RuntimeContext';

import { PanelButton, PanelChoice, PanelRow } from './PanelControls';
import { BILLING_OUTCOMES } from '../fakes/billing';
import {
  AD_CONTENTS,
  previewUpgradeServices,
  useUpgradeSwitches,
} from '../fakes/previewUpgradeServices';

/** The switches of the fake store. A phone uses the real store, and shows none. */
export function UpgradeControls() {
  const { outcome, isEntitled, adContent } = useUpgradeSwitches();
  const { billing } = previewUpgradeServices;
  if (useServices().billing !== billing) return null;
  return (
    <>
      <PanelChoice
        title="Billing"
        options={BILLING_OUTCOMES}
        value={outcome}
        onChange={billing.setOutcome}
      />
      <PanelRow title="Subscription">
        <PanelButton
          label="Grant Pro"
          isSelected={isEntitled === true}
          onPress={() => billing.setEntitled(true)}
        />
        <PanelButton
          label="Expire Pro"
          isSelected={isEntitled === false}
          onPress={() => billing.setEntitled(false)}
        />
      </PanelRow>
      <PanelChoice
        title="Ad"
        options={AD_CONTENTS}
        value={adContent}
        onChange={(content) => useUpgradeSwitches.setState({ adContent: content })}
      />
    </>
  );
}
