import {
  monthEnd,
  shiftDays,
  shiftMonths,
  type Aircraft,
  type Day,
  type Requirement,
} from '@rotorbook/domain';

type Career = { today: Day; primary: Aircraft; secondary: Aircraft; hoistTagId: string | null };

/** What a line pilot's task list asks for. The physical is always due soon. */
export function careerRequirements({
  today,
  primary,
  secondary,
  hoistTagId,
}: Career): Partial<Requirement>[] {
  const currency = {
    kind: 'currency',
    name: 'Aircraft currency',
    aircraftIds: [primary.id],
  } satisfies Partial<Requirement>;
  const minimum = { kind: 'semiannual_min' } as const;
  const item = { kind: 'readiness_item', repeatMonths: 12 } as const;
  const due = (dueDate: Day) => ({ dueDate, lastDoneOn: shiftDays(shiftMonths(dueDate, -12), -9) });

  return [
    currency,
    { ...currency, name: 'NVG currency', category: 'nvg', minTenths: 10 },
    { ...currency, aircraftIds: [secondary.id] },
    { name: 'Hoist', category: 'tag', tagId: hoistTagId, windowDays: 90 },
    { ...minimum, name: 'Aircraft hours', category: 'aircraft', minTenths: 700 },
    { ...minimum, name: 'NVG hours', category: 'nvg', minTenths: 200 },
    { ...minimum, name: 'Hood hours', category: 'hood', minTenths: 30 },
    { ...item, name: 'Flight physical', ...due(shiftDays(today, 24)) },
    { ...item, name: 'Standardization evaluation', ...due(monthEnd(shiftMonths(today, 2))) },
    { ...item, name: 'Instrument evaluation', ...due(monthEnd(shiftMonths(today, 8))) },
  ];
}
