import type { ComponentType } from 'react';

import type { Billing } from './billing';

export interface UpgradeServices {
  billing: Billing;
  /** The content of an ad. `AdBanner` decides who sees it. */
  AdSlot: ComponentType;
}
