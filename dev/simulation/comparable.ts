import { compareText, profileFieldsSchema, type Logbook } from '@rotorbook/domain';

const byId = <Item extends { id: string }>(items: readonly Item[]) =>
  items.toSorted((a, b) => compareText(a.id, b.id));

/** A logbook without what may rightly differ between a device and the server. */
export function comparable(logbook: Logbook): Logbook {
  return {
    profile: profileFieldsSchema.parse(logbook.profile),
    aircraft: byId(logbook.aircraft),
    tags: byId(logbook.tags),
    requirements: byId(logbook.requirements),
    broughtForward: byId(logbook.broughtForward),
    flights: logbook.flights,
  };
}
