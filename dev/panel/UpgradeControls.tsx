export function UpgradeControls() {
  return null;
}
