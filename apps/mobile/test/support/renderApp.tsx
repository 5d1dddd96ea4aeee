import type { AccountSketch } from '@rotorbook/dev/memory/memoryAccounts';
import { createMemoryServer, type MemoryServer } from '@rotorbook/dev/memory/memoryServer';
import { memoryServices } from '@rotorbook/dev/memory/memoryServices';
import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { keepSession } from '@/services/storedSession';
import { ServicesProvider } from '@/shell/ServicesProvider';
import { knownAccessOf } from '@/store/accessActions';
import { closeOverlays } from '@/store/dialogStore';
import { serverQueries } from '@/store/serverQueries';

type AppOptions = AccountSketch & {
  url?: string;
  signedIn?: boolean;
  /** Answers to add or replace, such as `'POST /reports': () => ({ url: '/reports/1' })`. */
  routes?: MemoryServer['routes'];
  width?: number;
};

/** Lets storage and calls finish, and moves the fake clock on. */
export const settle = (milliseconds = 50) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** The real routes on the in-memory API, with a pilot signed in and their logbook synced. */
export async function renderApp(options: AppOptions = {}) {
  const { url = '/', signedIn = true, routes, width = 390, ...sketch } = options;
  const server = createMemoryServer();
  Object.assign(server.routes, routes);
  const pilot = server.createPilot(sketch);
  const network = { online: true };
  const services = memoryServices(async (address, init) => {
    if (!network.online) throw new TypeError('Network request failed');
    return new Promise((resolve, reject) => {
      init.signal?.addEventListener('abort', reject);
      server.fetch(address, init).then(resolve);
    });
  });

  async function start(initialUrl: string) {
    closeOverlays();
    serverQueries.clear();
    const view = renderRouter('./app', {
      initialUrl,
      wrapper: ({ children }) => (
        <ServicesProvider services={services}>{children}</ServicesProvider>
      ),
    });
    await settle();
    return view;
  }

  if (signedIn) {
    const { user, ...report } = await pilot.api.account.read();
    await keepSession({ token: pilot.token, user, access: knownAccessOf(report) });
  }
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale: 1 } });
  const { getPathname } = await start(url);

  return {
    server,
    pilot,
    network,
    pathname: getPathname,
    /** Closes the app and opens it again, with what it had stored. */
    async restart(at = '/') {
      screen.unmount();
      await start(at);
    },
  };
}
