import type { WidgetServices } from '@/shared/services/widgetServices';

import { createDevicePublishers } from './widgets/devicePublishers';
import { reportError } from '../crashReporting/crashReporter';

export function createWidgetServices(): WidgetServices {
  return { ...createDevicePublishers(), reportError };
}
