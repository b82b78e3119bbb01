import type { LiveActivityContent, WidgetTimeline } from '@/shared/services/widgetServices';

export function createFakeWidgetServices() {
  return {
    publishWidget: jest.fn(async (_timeline: WidgetTimeline) => undefined),
    publishLiveActivity: jest.fn(async (_content: LiveActivityContent | null) => undefined),
    reportError: jest.fn(),
  };
}
