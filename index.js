import { registerRootComponent } from 'expo';
import { App } from './src/navigation/App';
import { linkedText } from './src/navigation/linking';
import { FEATURES } from './src/navigation/routes';
import { logged } from './src/utils/core/log';
import { device } from './src/utils/platform/device';
import { beforeLaunch, watchUncaughtErrors } from './src/utils/platform/shell';
import { createServices } from './src/utils/services';

beforeLaunch();
const services = createServices(device, FEATURES);
watchUncaughtErrors(logged('uncaught'));
services.start(linkedText());

registerRootComponent(() => <App services={services} />);
