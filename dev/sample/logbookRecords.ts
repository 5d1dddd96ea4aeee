import {
  PROFILE_ID,
  profileFieldsSchema,
  type KindedRecord,
  type Logbook,
} from '@rotorbook/domain';

export function recordsOfLogbook(logbook: Partial<Logbook>, now: Date): KindedRecord[] {
  const {
    profile,
    aircraft = [],
    tags = [],
    requirements = [],
    broughtForward = [],
    flights = [],
  } = logbook;
  const stamp = { id: PROFILE_ID, updatedAt: now.toISOString(), deleted: false } as const;
  return [
    ...(profile
      ? [{ kind: 'profile' as const, record: { ...profileFieldsSchema.parse(profile), ...stamp } }]
      : []),
    ...aircraft.map((record) => ({ kind: 'aircraft' as const, record })),
    ...tags.map((record) => ({ kind: 'tag' as const, record })),
    ...requirements.map((record) => ({ kind: 'requirement' as const, record })),
    ...broughtForward.map((record) => ({ kind: 'brought_forward' as const, record })),
    ...flights.map((record) => ({ kind: 'flight' as const, record })),
  ];
}
