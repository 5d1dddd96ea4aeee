import { failedWith, type Api } from '@rotorbook/client';
import { countOf, flightsAsCsv, withQueuedRecords, type Day } from '@rotorbook/domain';

import { reportFailure } from '@/services/crashReports';
import { deliverFile } from '@/services/downloads';
import { pendingRecords } from '@/store/logbookActions';
import { useLogbook } from '@/store/logbookStore';
import { showToast } from '@/store/toastStore';
import { useApi } from '@/store/useServices';
import { useToday } from '@/store/useToday';
import { useAttempt } from '@/ui/useAttempt';

async function gatherRecords(api: Api) {
  // The queue is read first, so that a change which syncs meanwhile is in at least one of the two.
  const queued = await pendingRecords();
  try {
    return { ...withQueuedRecords(await api.reports.flightRecords(), queued), deviceOnly: false };
  } catch (error) {
    const logbook = useLogbook.getState();
    if (!logbook.complete || !failedWith(error, 'offline', 'timeout', 'server')) throw error;
    return { ...logbook, deviceOnly: true };
  }
}

async function exportFlights(api: Api, today: Day): Promise<void> {
  const records = await gatherRecords(api);
  if (records.flights.length === 0) return showToast('There are no flights to export');
  const filename = `rotorbook-flights-${today}.csv`;
  const content = new TextEncoder().encode(flightsAsCsv(records));
  const delivery = await deliverFile({ filename, type: 'csv', content });
  const flights = countOf(records.flights.length, 'flight');
  if (records.deviceOnly) {
    showToast(`The server could not be reached, so the file has the ${flights} on this device`);
  } else if (delivery === 'saved') {
    showToast(`Exported ${flights}`);
  }
}

/** Hands over every flight as CSV, with or without a subscription or a connection. */
export function useExportFlights() {
  const api = useApi();
  const today = useToday();
  const { attempt, busy } = useAttempt();
  const explain = (error: Error) => {
    reportFailure(error, 'export');
    showToast(`Flights could not be exported. ${error.message}`, { failed: true });
  };
  return {
    exportFlights: () => attempt(() => exportFlights(api, today).catch(explain)),
    exporting: busy,
  };
}
