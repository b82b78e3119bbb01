import { router } from 'expo-router';
import { Text } from 'react-native';

import { SECOND_MS } from '@/domain/time';
import { getWidgetContext } from '@/features/widget/widgetContext';
import { createWidgetSnapshot } from '@/features/widget/widgetSnapshot';
import { useAppState, useRuntime } from '@/shared/store/RuntimeContext';

import { PanelButton, PanelRow } from './PanelControls';

export function WidgetControls() {
  const runtime = useRuntime();
  // Subscribes this component to every change of the store.
  useAppState((state) => state);
  const { heading, title, details, action } = createWidgetSnapshot(getWidgetContext(runtime));

  /** Makes the date formatting of Today throw, for one second. */
  function causeRenderError(): void {
    runtime.store.setState({ today: 'invalid' });
    setTimeout(runtime.actions.refreshTime, SECOND_MS);
  }

  return (
    <>
      <PanelRow title="Widget">
        <PanelButton label="Open widget link" onPress={() => router.navigate(action.path)} />
        <Text className="shrink text-[12px] text-white">
          {[heading, title, details, action.path].join(' | ')}
        </Text>
      </PanelRow>
      <PanelRow title="Crash">
        <PanelButton label="Cause render error" onPress={causeRenderError} />
      </PanelRow>
    </>
  );
}
