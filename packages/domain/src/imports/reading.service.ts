import type { Day } from '../day/day.types';
import type { Logbook } from '../record/record.types';
import { backupDrafts } from './backup/backup.reader';
import { countingsOf } from './cells/categories.reader';
import { dateOrderOf } from './cells/date.reader';
import { normalizeEntries } from './cells/spelling.service';
import { withoutOtherUnits } from './cells/units.service';
import type { SavedFlown } from './confirm.service';
import { checkTotals, passedOverOf } from './drafts/accounting.service';
import { chooseCrew, crewNames, withoutOthers } from './drafts/crew.service';
import { draftsOf } from './drafts/drafts.service';
import { fleetOf } from './drafts/fleet.service';
import { OWN_FORMAT } from './formats/formats.choices';
import type { ImportChoices } from './imports.validation';
import type { Unstated } from './matching/flown';
import type { PreviewSource } from './replies.validation';
import type { OpenedSource } from './sources.service';

export type PreviewContext = {
  logbook: Omit<Logbook, 'flights'>;
  flights: readonly SavedFlown[];
  /** The logbook's revision, by which confirmation knows what has changed since. */
  revision: number;
  /** The aviator's own day, which settles two-digit years. */
  today: Day;
  /** The last day that is not in the future. */
  latestDay: Day;
  crewMembers: readonly string[];
  choices: Pick<ImportChoices, 'dateOrders' | 'aircraft'>;
  newId: () => string;
};

const OPTIONAL_TIMES = ['night', 'nvg', 'nvs', 'hood', 'weather'] as const;

/** Slices say every kind of time. A table of categories says those that it has a column for. */
export function unstatedIn({ columns, format }: PreviewSource): Unstated {
  const roles = columns?.roles.map((role) => (role === 'unaided' ? 'night' : role));
  const saysAll = !roles || roles.includes('condition') || roles.includes('breakdown');
  return {
    times: saysAll ? [] : OPTIONAL_TIMES.filter((field) => !roles.includes(field)),
    instrumentLight: format !== OWN_FORMAT.name,
    // PIC time does not tell a PC from an MP or a UT.
    duty: roles !== undefined && !roles.includes('duty'),
  };
}

/** Turns each source's entries into the pilot's flights, errors and rows passed over. */
export function readSources(opened: readonly OpenedSource[], context: PreviewContext) {
  const { logbook, flights, today, latestDay, choices, newId } = context;
  const crewMembers = crewNames(opened.flatMap((source) => source.entries));
  const chosenCrew = chooseCrew(crewMembers, context.crewMembers, logbook.profile.displayName);
  const fleet = fleetOf(logbook.aircraft, choices.aircraft);
  const orders = new Map(choices.dateOrders.map(({ source, order }) => [source, order]));
  const loggedTails = new Set(flights.map((flight) => flight.tailNumber));

  const read = opened.map(({ entries: written, workbook, dayFirst, backup, ...source }, index) => {
    if (backup) {
      return {
        source,
        passedOver: [],
        drafts: backupDrafts(backup, logbook, { today: latestDay, newId }),
      };
    }
    const shown = dateOrderOf(
      new Set(written.map(({ cells }) => cells.date ?? '')),
      today,
      dayFirst,
    );
    const order = orders.get(source.name) ?? shown ?? 'month_first';
    const ownExport = source.format === OWN_FORMAT.name;
    const entries = normalizeEntries(withoutOthers(written, chosenCrew), {
      order,
      today,
      loggedTails,
      workbook,
      ownExport,
    });
    const own = entries.filter((entry) => !entry.passed);
    const countings = countingsOf(own);
    const duty = source.columns?.duty ?? '';
    return {
      source: {
        ...source,
        dateOrder: shown ? order : undefined,
        totals: checkTotals(entries, countings),
      },
      passedOver: passedOverOf(entries, index, countings),
      drafts: draftsOf(withoutOtherUnits(own, countings), countings, {
        today: latestDay,
        fleet,
        newId,
        ownExport,
        duty,
      }),
    };
  });
  return { crewMembers, chosenCrew, newAircraft: fleet.added, read };
}
