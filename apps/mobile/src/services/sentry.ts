import { captureException, init } from '@sentry/react-native';

import { dropBreadcrumb, scrubEvent } from './crashScrubbing';

/** From here on Sentry reports unhandled errors by itself. Returns the way to report others. */
export function startSentry(dsn: string) {
  init({
    dsn,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    // A native crash never passes through `beforeSend`, so it must have no breadcrumbs to carry.
    maxBreadcrumbs: 0,
    beforeBreadcrumb: dropBreadcrumb,
    beforeSend: scrubEvent,
  });
  return (error: unknown, what: string) => captureException(error, { tags: { what } });
}
