import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { createServices } from '../src/services/services';
import { createBrowserEnvironment } from './browserEnvironment';
import { DevShell } from './menu/DevShell';

async function loadDevApp() {
  // The phone's adapters are imported on demand, because some of them throw in a browser.
  const environment =
    Platform.OS === 'web'
      ? await createBrowserEnvironment()
      : await (await import('./phoneEnvironment')).createPhoneEnvironment();
  return { environment, services: await createServices(environment.device, environment.apiUrl) };
}

const devAppPromise = loadDevApp();

function DevApp() {
  const { environment, services } = use(devAppPromise);
  const app = <App services={services} />;
  if (!environment.hasMenu) return app;
  return (
    <DevShell environment={environment} services={services}>
      {app}
    </DevShell>
  );
}

function Root() {
  return (
    <Suspense>
      <DevApp />
    </Suspense>
  );
}

registerRootComponent(Root);
