import { useNotificationTaps } from './useNotificationTaps';
import { usePermissionExplanation } from './usePermissionExplanation';

/** The parts of notifications that need the router or the overlays. */
export function NotificationHost() {
  useNotificationTaps();
  usePermissionExplanation();
  return null;
}
