export function createFakeUpgradeServices() {
  return {};
}
