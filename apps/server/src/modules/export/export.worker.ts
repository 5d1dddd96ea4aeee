import { EARLIEST_DAY, newestFirst, shiftDays } from '@rotorbook/domain';
import type { Knex } from 'knex';

import type { JobContext } from '../../workers/jobs';
import { inSnapshot } from '../logbook/logbook.queries';
import { readLogbook } from '../logbook/logbook.service';
import { findFlightOrder, findFlights } from './export.queries';

const FLIGHTS_PER_PAGE = 2000;
const NO_DAYS = { start: EARLIEST_DAY, end: shiftDays(EARLIEST_DAY, -1) };

type Page = { flightIds: string[]; isLast: boolean };

/** By id, so that a flight which is given another date meanwhile is neither lost nor doubled. */
async function planPages(db: Knex, userId: string): Promise<Page[]> {
  const ids = (await findFlightOrder(db, userId)).sort(newestFirst).map(({ id }) => id);
  const pages: Page[] = [];
  while (ids.length > 0) {
    pages.push({ flightIds: ids.splice(0, FLIGHTS_PER_PAGE), isLast: ids.length === 0 });
  }
  return pages;
}

/**
 * One page of an export's JSON: without `page`, the first, with the plan of the others. The other
 * records follow the flights, so that they include whatever an edit meanwhile made a flight name.
 */
export default function exportPage(
  { userId, page }: { userId: string; page?: Page },
  { db }: JobContext,
): Promise<{ json: Uint8Array; laterPages: Page[] }> {
  return inSnapshot(db, async (snapshot) => {
    const [current, ...laterPages] = page ? [page] : await planPages(snapshot, userId);
    const { flightIds = [], isLast = true } = current ?? {};
    const flights = (await findFlights(snapshot, userId, flightIds)).sort(newestFirst);
    const listed = JSON.stringify(flights).slice(1, -1);

    let json = page ? listed && `,${listed}` : `{"flights":[${listed}`;
    if (isLast) {
      const { flights: none, ...others } = await readLogbook(snapshot, userId, NO_DAYS);
      json += `],${JSON.stringify(others).slice(1)}`;
    }
    return { json: Buffer.from(json), laterPages };
  });
}
