import {
  aircraftSchema,
  flightSchema,
  isSimulatorModel,
  newestFirst,
  profileFieldsSchema,
  requirementSchema,
  tagSchema,
  type Aircraft,
  type Flight,
  type Logbook,
  type ProfileFields,
  type Requirement,
  type Tag,
  type Tenths,
} from '@rotorbook/domain';

const stamp = () => ({ id: crypto.randomUUID(), updatedAt: '2020-01-01T00:00:00.000Z' });

export function anAircraft(fields: Partial<Aircraft> = {}): Aircraft {
  const { designation = 'UH-60M' } = fields;
  const simulator = isSimulatorModel(designation);
  return aircraftSchema.parse({ ...stamp(), designation, simulator, ...fields });
}

export function aTag(fields: Partial<Tag> = {}): Tag {
  return tagSchema.parse({ ...stamp(), name: 'Hoist', ...fields });
}

type FlightSketch = Partial<Omit<Flight, 'tenths'>> & { tenths?: Partial<Tenths> };

/** A 1.5-hour day flight, unless told otherwise. */
export function aFlight(fields: FlightSketch = {}): Flight {
  return flightSchema.parse({
    ...stamp(),
    date: '2025-01-15',
    aircraftId: crypto.randomUUID(),
    tailNumber: '1320624',
    mission: 'Training',
    dutyPosition: 'PC',
    crewSeat: 'right',
    tenths: { day: 15 },
    ...fields,
  });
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
