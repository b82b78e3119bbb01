import { requestWidgetUpdate } from 'react-native-android-widget';

import type { WidgetPublishers, WidgetTimeline } from '@/shared/services/widgetServices';

import { AndroidWidgetLayout } from './AndroidWidgetLayout';
import { WIDGET_NAME } from './widgetName';
import { WidgetRefreshModule } from '../../../../modules/widget-refresh';

/** Draws the current state, and sets an alarm that runs the widget handler at the next one. */
async function publishWidget({ current, upcoming: [next] }: WidgetTimeline): Promise<void> {
  if (next) WidgetRefreshModule.scheduleRefresh(WIDGET_NAME, next.atMs);
  else WidgetRefreshModule.cancelRefresh(WIDGET_NAME);
  await requestWidgetUpdate({
    widgetName: WIDGET_NAME,
    renderWidget: ({ height }) => ({
      light: <AndroidWidgetLayout snapshot={current} mode="light" heightDp={height} />,
      dark: <AndroidWidgetLayout snapshot={current} mode="dark" heightDp={height} />,
    }),
  });
}

/** The Android implementation. devicePublishers.ios.tsx replaces it on iOS. */
export function createDevicePublishers(): WidgetPublishers {
  // The lock-screen countdown of Android is a notification.
  return { publishWidget, publishLiveActivity: async () => undefined };
}
