import type { WidgetServices } from '@/shared/services/widgetServices';

export function createWidgetServices(): WidgetServices {
  return {};
}
