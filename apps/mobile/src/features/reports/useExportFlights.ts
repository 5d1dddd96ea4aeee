import { failedWith, type Api, type WaitListener } from '@rotorbook/client';
import {
  countOf,
  flightsAsCivilCsv,
  flightsAsCsv,
  logbookAsJson,
  countSorties,
  withQueuedRecords,
  type Day,
  type Logbook,
} from '@rotorbook/domain';
import { useState } from 'react';

import { reportFailure } from '@/services/crashReports';
import { deliverFile } from '@/services/downloads';
import { pendingRecords } from '@/store/logbookActions';
import { useLogbook } from '@/store/logbookStore';
import { showToast } from '@/store/toastStore';
import { useApi } from '@/store/useServices';
import { useToday } from '@/store/useToday';
import { useAttempt } from '@/ui/useAttempt';

export type ExportKind = 'everything' | 'flights' | 'civil';

async function gatherLogbook(api: Api, onWait: WaitListener) {
  // The queue is read first, so that a change which syncs meanwhile is in at least one of the two.
  const queued = await pendingRecords();
  try {
    return { logbook: withQueuedRecords(await api.reports.flightRecords(onWait), queued) };
  } catch (error) {
    const logbook = useLogbook.getState();
    if (!logbook.complete || !failedWith(error, 'offline', 'timeout', 'server')) throw error;
    return { logbook, deviceOnly: true };
  }
}

function fileOf(kind: ExportKind, logbook: Logbook, today: Day) {
  const write = { everything: logbookAsJson, flights: flightsAsCsv, civil: flightsAsCivilCsv }[
    kind
  ];
  const type = kind === 'everything' ? 'json' : 'csv';
  const content = new TextEncoder().encode(write(logbook));
  return { filename: `rotorbook-${kind}-${today}.${type}`, type, content } as const;
}

/** Hands over the logbook, with or without a subscription or a connection. */
export function useExportFlights(onExported: () => void) {
  const api = useApi();
  const today = useToday();
  const { attempt, busy, failure } = useAttempt();
  const [chosen, setChosen] = useState<ExportKind>();
  const [ahead, setAhead] = useState<number | null>(null);

  async function deliver(kind: ExportKind) {
    setChosen(kind);
    const { logbook, deviceOnly } = await gatherLogbook(api, setAhead);
    if (kind !== 'everything' && logbook.flights.length === 0)
      return 'There are no flights to export';
    const delivery = await deliverFile(fileOf(kind, logbook, today));
    const flights = countOf(countSorties(logbook.flights), 'flight');
    if (deviceOnly)
      return `The server could not be reached, so the file has the ${flights} on this device`;
    return delivery === 'saved' ? `Exported ${flights}` : undefined;
  }
  function finish(news?: string) {
    onExported();
    if (news) showToast(news);
  }
  function explain(error: Error): never {
    reportFailure(error, 'export');
    throw new Error(`Nothing was exported. ${error.message}`);
  }

  return {
    exportAs: (kind: ExportKind) => attempt(() => deliver(kind).then(finish, explain)),
    exporting: busy ? chosen : undefined,
    ahead,
    failure,
  };
}
