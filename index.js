import { registerRootComponent } from 'expo';
import { App } from './src/navigation/App';
import { linkedSurah } from './src/navigation/linking';
import { device } from './src/utils/platform/device';
import { beforeLaunch } from './src/utils/platform/shell';
import { createServices } from './src/utils/services';

beforeLaunch();
const services = createServices(device);
services.start(linkedSurah());

registerRootComponent(() => <App services={services} />);
