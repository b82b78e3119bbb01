// First, so that an error in the evaluation of any other module is reported.
import '@/root/crashReporting/install';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/root/AppRoot';
import { registerAlertHandlers } from '@/root/registerAlertHandlers';
import { registerWidgetHandlers } from '@/root/registerWidgetHandlers';
import { createProductionServices } from '@/root/services/productionServices';
import { startRuntime } from '@/root/startRuntime';
import { createRuntime } from '@/shared/store/runtime';

const runtime = createRuntime(createProductionServices());
startRuntime(runtime);
registerAlertHandlers(runtime);
registerWidgetHandlers(runtime);

registerRootComponent(function ProductionApp() {
  return <AppRoot runtime={runtime} />;
});
