import { createLiveActivity, createWidget } from 'expo-widgets';

import { routes } from '@/shared/navigation/routes';
import type { WidgetPublishers, WidgetSnapshot } from '@/shared/services/widgetServices';

import { HomeWidgetLayout } from './HomeWidgetLayout.ios';
import { LiveActivityLayout } from './LiveActivityLayout.ios';
import { createAppUrl } from './widgetLinks';
import { WIDGET_NAME } from './widgetName';

function createTimelineEntry(date: Date, snapshot: WidgetSnapshot) {
  return { date, props: { snapshot, actionUrl: createAppUrl(snapshot.action.path) } };
}

export function createDevicePublishers(): WidgetPublishers {
  const widget = createWidget(WIDGET_NAME, HomeWidgetLayout);
  const activityFactory = createLiveActivity('FocusTimer', LiveActivityLayout);

  return {
    async publishWidget({ current, upcoming }) {
      widget.updateTimeline([
        createTimelineEntry(new Date(), current),
        ...upcoming.map(({ atMs, snapshot }) => createTimelineEntry(new Date(atMs), snapshot)),
      ]);
    },

    async publishLiveActivity(content) {
      // An activity outlives the process that started it.
      const activities = activityFactory.getInstances();
      if (!content) {
        await Promise.all(activities.map((activity) => activity.end('immediate')));
        return;
      }
      const { countdown } = content.current;
      const staleDate = countdown && new Date(countdown.endMs);
      const [activity] = activities;
      if (activity) await activity.update(content, staleDate);
      else activityFactory.start(content, createAppUrl(routes.focus), staleDate);
    },
  };
}
