import type { FlightRecords, ReportLink, ReportRequest } from '@rotorbook/domain';

import type { Transport } from '../transport';

export function reportsCalls({ json, bytes }: Transport) {
  return {
    generate: (request: ReportRequest) => json<ReportLink>('POST', '/reports', { body: request }),
    download: (url: string) => bytes(url),
    /** Works without a subscription. */
    flightRecords: () => json<FlightRecords>('GET', '/export'),
  };
}
