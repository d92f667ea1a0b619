import { registerRootComponent } from 'expo';
import { createElement, Suspense, use } from 'react';
import { App } from './src/App';
import { createNativeCalendar } from './src/device/calendar';
import { createNativeDevice } from './src/device/nativeDevice';
import { createNativeNotifications } from './src/device/notifications';
import { createNativePasskeys } from './src/device/passkeys';
import { createServices } from './src/services/services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

const device = createNativeDevice({
  calendar: createNativeCalendar(),
  notifications: createNativeNotifications(),
  passkeys: createNativePasskeys(),
});
const servicesPromise = createServices(device, apiUrl);

function LoadedApp() {
  return createElement(App, { services: use(servicesPromise) });
}

registerRootComponent(() => createElement(Suspense, null, createElement(LoadedApp)));
