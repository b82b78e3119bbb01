export function ResultNavigator() {
  return null;
}
