export type UpgradeServices = Record<never, never>;
