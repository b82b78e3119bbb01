export function FocusRouteScreen() {
  return null;
}
