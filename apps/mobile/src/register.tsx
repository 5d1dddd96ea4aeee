import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { Routes } from './components/root/Routes';
import { ServicesProvider } from './components/root/ServicesProvider';
import { listenForBrowserBack } from './services/browserBack';
import type { Services } from './services/services';

/** Starts the app on the services that an entry point hands in. */
export function registerRotorbook(services: Services): void {
  void preventAutoHideAsync();
  listenForBrowserBack();
  registerRootComponent(() => (
    <ServicesProvider services={services}>
      <Routes />
    </ServicesProvider>
  ));
}
