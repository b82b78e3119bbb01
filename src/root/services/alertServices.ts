import type { AlertServices } from '@/shared/services/alertServices';

export function createAlertServices(): AlertServices {
  return {};
}
