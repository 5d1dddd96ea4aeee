import {
  aircraftSchema,
  flightSchema,
  loggedAfter,
  newAircraftFields,
  newestFirst,
  profileFieldsSchema,
  requirementSchema,
  slicesToTenths,
  tagSchema,
  type Aircraft,
  type Flight,
  type Logbook,
  type ProfileFields,
  type Requirement,
  type Tag,
} from '@rotorbook/domain';

const stamp = () => ({ id: crypto.randomUUID(), updatedAt: '2020-01-01T00:00:00.000Z' });

export function anAircraft(fields: Partial<Aircraft> = {}): Aircraft {
  const { designation = 'UH-60M' } = fields;
  return aircraftSchema.parse({ ...stamp(), ...newAircraftFields(designation), ...fields });
}

export function aTag(fields: Partial<Tag> = {}): Tag {
  return tagSchema.parse({ ...stamp(), name: 'Hoist', ...fields });
}

type Figures = 'tenths' | 'counts' | 'faaTenths';
type FlightSketch = Partial<Omit<Flight, Figures>> & {
  [Field in Figures]?: Partial<Flight[Field]>;
};

/** A 1.5-hour day flight, unless told otherwise. Slices give it their hours. */
export function aFlight(fields: FlightSketch = {}): Flight {
  return flightSchema.parse({
    ...stamp(),
    date: '2025-01-15',
    aircraftId: crypto.randomUUID(),
    tailNumber: '1320624',
    mission: 'Training',
    dutyPosition: 'PC',
    crewSeat: 'right',
    tenths: fields.slices?.length ? slicesToTenths(fields.slices) : { day: 15 },
    ...fields,
  });
}

/** The parts of one sortie, in the order given, each with what they share. */
export function aSortie(shared: FlightSketch, parts: FlightSketch[]): Flight[] {
  const { aircraftId, updatedAt, loggedAt } = aFlight(shared);
  const sortieId = crypto.randomUUID();
  return parts.map((part, place) =>
    aFlight({
      aircraftId,
      sortieId,
      ...shared,
      loggedAt: loggedAfter(loggedAt ?? updatedAt, place),
      ...part,
    }),
  );
}

const typicalRequirements = {
  currency: { name: 'Aircraft currency', category: 'total', windowDays: 60 },
  semiannual_min: { name: 'Total hours', category: 'total', minTenths: 120 },
  readiness_item: { name: 'Flight physical', dueDate: '2026-03-31' },
};

/** A typical requirement of its kind; a 60-day currency when no kind is given. */
export function aRequirement(fields: Partial<Requirement> = {}): Requirement {
  const { kind = 'currency' } = fields;
  return requirementSchema.parse({
    ...stamp(),
    kind,
    createdOn: '2020-01-01',
    ...typicalRequirements[kind],
    ...fields,
  });
}

type LogbookSketch = Partial<Omit<Logbook, 'profile'>> & { profile?: Partial<ProfileFields> };

export function aLogbook({ profile = {}, flights = [], ...rest }: LogbookSketch = {}): Logbook {
  return {
    aircraft: [],
    tags: [],
    requirements: [],
    broughtForward: [],
    ...rest,
    profile: profileFieldsSchema.parse(profile),
    flights: [...flights].sort(newestFirst),
  };
}
