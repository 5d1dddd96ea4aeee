import { accountCalls } from './calls/account.calls';
import { billingCalls } from './calls/billing.calls';
import { importsCalls } from './calls/imports.calls';
import { mailRemindersCalls } from './calls/mailReminders.calls';
import { reportsCalls } from './calls/reports.calls';
import { syncCalls } from './calls/sync.calls';
import { unitsCalls } from './calls/units.calls';
import { createTransport, type TransportOptions } from './transport';

export function createApi(options: TransportOptions) {
  const transport = createTransport(options);
  return {
    account: accountCalls(transport),
    billing: billingCalls(transport),
    imports: importsCalls(transport),
    mailReminders: mailRemindersCalls(transport),
    reports: reportsCalls(transport),
    sync: syncCalls(transport),
    units: unitsCalls(transport),
  };
}

/** Everything that the app and the console ask of the server. */
export type Api = ReturnType<typeof createApi>;
