import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';
import { listenForBrowserBack } from './services/browserBack';
import type { Services } from './services/services';
import { ServicesProvider } from './shell/ServicesProvider';

/** Starts the app on the services that an entry point hands in. */
export function registerRotorbook(services: Services): void {
  void preventAutoHideAsync();
  listenForBrowserBack();
  registerRootComponent(() => (
    <ServicesProvider services={services}>
      <App />
    </ServicesProvider>
  ));
}
