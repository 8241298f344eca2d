import { App } from '@alun/app/App';
import { registerRootComponent } from 'expo';
import { getRuntime } from '@/runtime/appRuntime';
import { installAutomation } from './automation';
import { createBrowserServices } from './browserServices';
import { DevShell } from './shell/DevShell';
import { suppressDragClicks } from './shell/suppressDragClicks';

suppressDragClicks();

const services = createBrowserServices();

void getRuntime(services).then(installAutomation);

registerRootComponent(() => (
  <DevShell services={services}>
    <App services={services} />
  </DevShell>
));
