import { findAircraftNamed } from '../../aircraft/aircraft.service';
import { flightFieldsSchema } from '../../flight/flight.validation';
import { totalTenths } from '../../hours/hours.service';
import type { Logbook } from '../../record/record.types';
import { checkedFlight, type DraftContext } from '../drafts/flight.reader';
import { sortieIds } from '../drafts/drafts.service';
import type { Draft, Unreadable } from '../imports.types';
import type { ImportFlight } from '../imports.validation';
import type { Backup } from './backup.validation';

/** What turns a stored flight into an imported one. Its other fields pass through untouched. */
const referencesSchema = flightFieldsSchema
  .pick({ aircraftId: true, tagIds: true, tagCounts: true, sortieId: true })
  .loose();

/** A whole export's flights. An aircraft or tag that the logbook still has goes by its present name. */
export function backupDrafts(
  { restore, flights }: Backup,
  logbook: Pick<Logbook, 'aircraft' | 'tags'>,
  { today, newId }: Pick<DraftContext, 'today' | 'newId'>,
): Draft[] {
  const fleet = new Map(
    restore.aircraft.map((each) => [
      each.id,
      findAircraftNamed(logbook.aircraft, each.designation) ?? each,
    ]),
  );
  for (const each of logbook.aircraft) fleet.set(each.id, each);
  const tagNames = new Map([...restore.tags, ...logbook.tags].map(({ id, name }) => [id, name]));
  const sortieIdOf = sortieIds(newId);

  function read(written: unknown): ImportFlight | Unreadable {
    const { data: stored } = referencesSchema.safeParse(written);
    const aircraft = stored && fleet.get(stored.aircraftId);
    if (!aircraft)
      return { problem: 'This flight is damaged, or its aircraft is not in the file.' };
    const tagIds = stored.tagIds.filter((id) => tagNames.has(id));
    const named = {
      aircraft: aircraft.designation,
      simulator: aircraft.simulator,
      tags: tagIds.map((id) => tagNames.get(id)),
      tagCounts: stored.tagCounts
        .filter(({ tagId }) => tagIds.includes(tagId))
        .map((count) => ({ ...count, tag: tagNames.get(count.tagId) })),
      sortieId: sortieIdOf(stored.sortieId),
    };
    return checkedFlight({ ...stored, ...named }, today);
  }

  return flights.map((written, key) => {
    const entry = { key, line: key + 1, place: `Flight ${key + 1}`, cells: {} };
    const flight = read(written);
    const result =
      'problem' in flight
        ? { tenths: 0, ...flight }
        : { tenths: totalTenths(flight.tenths), flight, warnings: [] };
    return { entry, joined: [entry], part: 0, ...result };
  });
}
