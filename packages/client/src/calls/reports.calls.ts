import type { Logbook, ReportLink, ReportRequest } from '@rotorbook/domain';

import type { Transport } from '../transport';
import { heavyCall, type WaitListener } from './heavyCall';

/** Long enough for a whole career's PDF on a weak signal. */
const DOWNLOAD_DEADLINE_MS = 120_000;

export function reportsCalls(transport: Transport) {
  return {
    generate: (body: ReportRequest, onWait?: WaitListener) =>
      heavyCall<ReportLink>(transport, 'POST', '/reports', { body, onWait }),
    download: (url: string) => transport.bytes(url, { deadlineMs: DOWNLOAD_DEADLINE_MS }),
    /** The whole logbook. Works without a subscription. */
    flightRecords: (onWait?: WaitListener) =>
      heavyCall<Logbook>(transport, 'GET', '/export', { onWait }),
  };
}
