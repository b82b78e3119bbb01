import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { use } from 'react';
import { Platform, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppRoot } from '@/root/AppRoot';
import { registerAlertHandlers } from '@/root/registerAlertHandlers';
import { registerWidgetHandlers } from '@/root/registerWidgetHandlers';
import { startRuntime } from '@/root/startRuntime';
import { createRuntime } from '@/shared/store/runtime';
import { RuntimeContext } from '@/shared/store/RuntimeContext';

import { useDevSettings } from './devSettings';
import { DeveloperPanel } from './panel/DeveloperPanel';
import { createDevServices } from './services/devServices';

const runtime = createRuntime(createDevServices());
const launch = Promise.resolve(useDevSettings.persist.rehydrate()).then(() =>
  startRuntime(runtime),
);
if (Platform.OS !== 'web') {
  registerAlertHandlers(runtime);
  registerWidgetHandlers(runtime);
}

// react-native-web resolves `start` and `end` from the `dir` prop. A phone ignores it.
const directionProps = { dir: runtime.services.layoutDirection.isRtl ? 'rtl' : 'ltr' };

registerRootComponent(function DevApp() {
  use(launch);
  return (
    <SafeAreaProvider>
      <RuntimeContext value={runtime}>
        <DeveloperPanel />
      </RuntimeContext>
      <View style={{ flex: 1 }} {...directionProps}>
        <AppRoot runtime={runtime} />
      </View>
    </SafeAreaProvider>
  );
});
