import type * as DevicePublishers from '@/root/services/widgets/devicePublishers';
import type { WidgetPublishers, WidgetServices } from '@/shared/services/widgetServices';

/** A browser has no widgets. The developer panel shows the current snapshot instead. */
const PREVIEW_PUBLISHERS: WidgetPublishers = {
  publishWidget: async () => undefined,
  publishLiveActivity: async () => undefined,
};

function loadDevicePublishers(): WidgetPublishers {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- throws in a browser
  const publishers: typeof DevicePublishers = require('@/root/services/widgets/devicePublishers');
  return publishers.createDevicePublishers();
}

export function createDevWidgetServices(isPreview: boolean): WidgetServices {
  return {
    ...(isPreview ? PREVIEW_PUBLISHERS : loadDevicePublishers()),
    // React has already logged the error.
    reportError: () => undefined,
  };
}
