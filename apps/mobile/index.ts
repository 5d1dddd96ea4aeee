import { createApi } from '@rotorbook/client';
import { Platform } from 'react-native';

import { registerRotorbook } from '@/register';
import { startCrashReports } from '@/services/crashReports';
import { serverAddress } from '@/services/serverAddress';
import { createServerBilling } from '@/services/serverBilling';
import { installOnceSignedIn } from '@/store/updateStore';

function start(): void {
  const release = !__DEV__;
  const baseUrl = serverAddress(process.env.EXPO_PUBLIC_API_URL, release);

  startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
  if (release) installOnceSignedIn();

  registerRotorbook({
    connect(session) {
      const api = createApi({ baseUrl, ...session });
      return { api, billing: createServerBilling(api) };
    },
  });
}

// Starting with the bundle's top level still on the stack can make Chromium parse it all again.
if (Platform.OS === 'web') queueMicrotask(start);
else start();
