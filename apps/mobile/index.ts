import { createApi } from '@rotorbook/client';

import { registerRotorbook } from '@/register';
import { startCrashReports } from '@/services/crashReports';
import { createServerBilling } from '@/services/serverBilling';

// The web build has no address of its own: it calls the server that it was loaded from.
const baseUrl = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/$/, '');

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);

registerRotorbook({
  connect(session) {
    const api = createApi({ baseUrl, ...session });
    return { api, billing: createServerBilling(api) };
  },
});
