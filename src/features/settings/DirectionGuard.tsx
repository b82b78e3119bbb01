export function DirectionGuard() {
  return null;
}
