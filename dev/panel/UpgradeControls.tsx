import { PanelButton, PanelChoice, PanelRow } from './PanelControls';
import { BILLING_OUTCOMES } from '../fakes/billing';
import { AD_CONTENTS, fakeUpgradeServices, useUpgradeSwitches } from '../fakes/upgradeServices';

/** The switches of the fake store. */
export function UpgradeControls() {
  const { outcome, isEntitled, adContent } = useUpgradeSwitches();
  const { billing } = fakeUpgradeServices;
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
