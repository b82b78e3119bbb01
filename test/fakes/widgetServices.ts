export function createFakeWidgetServices() {
  return {};
}
