import type { Api, TransportOptions } from '@rotorbook/client';

import type { BillingService } from './billing';

export type Connection = { api: Api; billing: BillingService };

/** What an entry point hands to the app. */
export type Services = {
  connect(
    session: Pick<TransportOptions, 'appVersion' | 'getToken' | 'getSessionSignal' | 'onFailure'>,
  ): Connection;
};
