// Expo's runtime fetches the chunk that `import()` asks for below, so it must have run.
import 'expo';

import { failedWith } from '@rotorbook/client';

type Reporter = (error: unknown, what: string) => unknown;

let reporter: Promise<Reporter | null> = Promise.resolve(null);
let lastReport = '';

/** Without a DSN, Sentry's code is never run, and on the web never downloaded. */
export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) return;
  reporter = import('./sentry').then(({ startSentry }) => startSentry(dsn)).catch(() => null);
}

/**
 * Reports a failure of `what`, such as `sync` or `report`. Being offline, signed out or
 * unsubscribed is no fault, and one that repeats on a timer is reported once.
 */
export function reportFailure(error: unknown, what: string): void {
  const report = `${what}: ${String(error)}`;
  if (failedWith(error, 'offline', 'signed_out', 'no_access') || report === lastReport) return;
  lastReport = report;
  void reporter.then((send) => send?.(error, what));
}
