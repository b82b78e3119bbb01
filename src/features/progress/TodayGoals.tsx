export function TodayGoals() {
  return null;
}
