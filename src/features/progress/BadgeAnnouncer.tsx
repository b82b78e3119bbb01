export function BadgeAnnouncer() {
  return null;
}
