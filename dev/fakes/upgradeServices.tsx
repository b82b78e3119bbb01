import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { ProPromotion } from '@/features/upgrade/ProPromotion';

import { AdPlaceholder } from './AdPlaceholder';
import { createFakeBilling, INITIAL_BILLING_STATE, type FakeBillingState } from './billing';

export const AD_CONTENTS = ['placeholder', 'promotion'] as const;

interface UpgradeSwitches extends FakeBillingState {
  adContent: (typeof AD_CONTENTS)[number];
}

/** The panel's switches. They persist, so that a purchase survives a reload. */
export const useUpgradeSwitches = create<UpgradeSwitches>()(
  persist((): UpgradeSwitches => ({ ...INITIAL_BILLING_STATE, adContent: 'placeholder' }), {
    name: 'ringlow-dev/upgrade',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

function SwitchableAdSlot() {
  const adContent = useUpgradeSwitches((switches) => switches.adContent);
  return adContent === 'promotion' ? <ProPromotion /> : <AdPlaceholder />;
}

export const fakeUpgradeServices = {
  billing: createFakeBilling(useUpgradeSwitches),
  AdSlot: SwitchableAdSlot,
};
