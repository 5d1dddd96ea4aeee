// Other imports run on first use. Expo's runtime must come first, since it loads Sentry's chunk.
import 'expo';

import { createApi } from '@rotorbook/client';

import { registerRotorbook } from '@/register';
import { startCrashReports } from '@/services/crashReports';
import { prepareOfflineStart } from '@/services/offlineStart';
import { serverAddress } from '@/services/serverAddress';
import { createServerBilling } from '@/services/serverBilling';

const release = !__DEV__;
const baseUrl = serverAddress(process.env.EXPO_PUBLIC_API_URL, release);

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
if (release) prepareOfflineStart();

registerRotorbook({
  connect(session) {
    const api = createApi({ baseUrl, ...session });
    return { api, billing: createServerBilling(api) };
  },
});
