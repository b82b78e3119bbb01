import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { handleWidgetTask } from '@/features/widget/handleWidgetTask';
import type { Runtime } from '@/shared/store/runtime';

import { START_CLICK_ACTION } from './services/widgets/AndroidWidgetLayout';

export function registerWidgetHandlers(runtime: Runtime): void {
  registerWidgetTaskHandler(async ({ widgetAction, clickAction, clickActionData }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    const isStartClick = clickAction === START_CLICK_ACTION;
    await handleWidgetTask(runtime, isStartClick ? clickActionData : undefined);
  });
}
