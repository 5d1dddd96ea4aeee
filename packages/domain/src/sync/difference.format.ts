import { AIRCRAFT_CLASS_LABELS } from '../aircraft/aircraft.choices';
import { CIVIL_LABELS, CIVIL_ROLE_LABELS } from '../civil/civil.choices';
import { formatDay, monthName } from '../day/day.format';
import { COUNT_LABELS, FAA_LABELS } from '../flight/flightDetail.choices';
import { formatHours } from '../hours/hours.format';
import { CATEGORY_LABELS } from '../hours/hours.types';
import type { Fields, RecordKind, RecordOf } from '../record/record.kinds';
import { fieldNamesOf } from '../record/record.merges';
import { isObject, isUnset, pickFields, sameValue } from '../record/values.service';

/** A field in which two versions of a record differ, in a pilot's words. */
export type FieldDifference = { label: string; values: [string, string] };

/** Gives an aircraft's designation or a tag's name. */
type NameOf = (id: string) => string;

type AnyRecord = RecordOf<RecordKind>;
type FieldName = AnyRecord extends infer Each ? (Each extends unknown ? keyof Each : never) : never;
type ValueOf<Name extends FieldName> = NonNullable<Extract<AnyRecord, Record<Name, unknown>>[Name]>;

type Wording<Value> = [label: string, format?: (value: Value, nameOf: NameOf) => string];

/** `tailNumber` reads `Tail number`, and `half_year` reads `Half year`. */
function inWords(name: string): string {
  const words = name.replace(/_|(?=[A-Z])/g, ' ').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function plainly(value: unknown): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (Array.isArray(value)) return value.map(plainly).join(', ');
  return isObject(value) ? figures({}, plainly)(value) : String(value);
}

/** A line such as `NVG 0.8` for each that is not zero, in the order of the labels. */
const figures =
  (labels: Record<string, string>, format: (figure: number) => string) => (amounts: object) =>
    Object.entries(pickFields({ ...amounts }, Object.keys({ ...labels, ...amounts })))
      .filter(([, amount]) => amount)
      .map(([name, amount]) => `${labels[name] ?? inWords(name)} ${format(amount as number)}`)
      .join('\n');

const listOf =
  <Item>(format: (item: Item, nameOf: NameOf) => string) =>
  (items: readonly Item[], nameOf: NameOf) =>
    items.map((item) => format(item, nameOf)).join(', ');

const hours = (tenths: number) => `${formatHours(tenths)} h`;
const day = (value: string) => formatDay(value);
const named = (id: string, nameOf: NameOf) => nameOf(id);
const labelled = (labels: Record<string, string>) => (value: string) =>
  labels[value] ?? inWords(value);

/** A field that is not here goes by its name, and its value is shown as it is. */
const WORDINGS: { [Name in FieldName]?: Wording<ValueOf<Name>> } = {
  displayName: ['Name'],
  birthMonth: ['Birth month', monthName],
  trainingStage: ['Stage of training', inWords],
  theme: ['Theme', inWords],
  dutyRoles: ['Duty table', listOf(({ duty, role }) => `${duty}: ${CIVIL_ROLE_LABELS[role]}`)],
  sortieAdditionTenths: ['Sortie addition', hours],

  designation: ['Model'],
  class: ['Class', labelled(AIRCRAFT_CLASS_LABELS)],
  engine: ['Engine', inWords],
  simulatesId: ['Stands for', named],
  color: ['Color', inWords],

  date: ['Date', day],
  aircraftId: ['Aircraft', named],
  crewSeat: ['Seat', inWords],
  tenths: ['Hours', figures(CATEGORY_LABELS, formatHours)],
  slices: [
    'On the 2408-12',
    listOf(({ symbol, tenths, atNight }) =>
      [symbol, formatHours(tenths), ...(atNight ? ['at night'] : [])].join(' '),
    ),
  ],
  counts: ['Counts', figures(COUNT_LABELS, String)],
  faaTenths: ['Civil time', figures(FAA_LABELS, formatHours)],
  tagIds: ['Tags', listOf(named)],
  tagCounts: [
    'Tag counts',
    listOf(({ tagId, count, mode }, nameOf) => `${nameOf(tagId)} × ${count} ${mode}`),
  ],
  sortieId: ['Duty or seat change', () => 'Part of a longer flight'],
  loggedAt: ['Logged', (instant) => `${day(instant.slice(0, 10))}, ${instant.slice(11, 19)} UTC`],

  kind: ['Kind', labelled({ semiannual_min: 'Minimum' })],
  aircraftIds: ['Aircraft', listOf(named)],
  aircraftClass: ['Class', labelled(AIRCRAFT_CLASS_LABELS)],
  category: ['What counts', labelled(CATEGORY_LABELS)],
  tagId: ['Tag', named],
  measure: ['Measured in', inWords],
  minTenths: ['Hours required', hours],
  minCount: ['Number required'],
  windowDays: ['Window in days'],
  windowMonths: ['Window in months'],
  warnDays: ['Warning in days'],
  repeatMonths: ['Repeat in months'],
  simCreditTenths: ['Simulator credit', hours],
  accumulate: ['Adds up across flights'],
  span: ['Period', inWords],
  dueDate: ['Due', day],
  lastDoneOn: ['Last done', day],
  createdOn: ['Added', day],
  adjustments: [
    'Adjustments',
    listOf(
      (each) => `${each.reason}: ${formatHours(each.minTenths)} from ${day(each.periodStart)}`,
    ),
  ],
  startingPoint: [
    'Starting point',
    ({ asOf, tenths }) => (tenths ? `${formatHours(tenths)} as of ${day(asOf)}` : day(asOf)),
  ],

  asOf: ['As of', day],
  duties: [
    'Duties',
    listOf<ValueOf<'duties'>[number]>((duty) =>
      typeof duty === 'string' ? duty : `${duty.dutyPosition} ${formatHours(duty.tenths)}`,
    ),
  ],
  combatTenths: ['Combat', hours],
  imminentDangerTenths: ['Imminent danger', hours],
  civilTenths: ['Civil time', figures(CIVIL_LABELS, formatHours)],
  civilCounts: ['Counts', figures(CIVIL_LABELS, String)],
};

export function describeDifferences(
  kind: RecordKind,
  [a, b]: [Fields, Fields],
  nameOf: NameOf,
): FieldDifference[] {
  return fieldNamesOf(kind)
    .filter((name) => !sameValue(a[name], b[name]))
    .map((name) => {
      const wording = WORDINGS[name as FieldName] as Wording<unknown> | undefined;
      const [label, format = plainly] = wording ?? [inWords(name)];
      const text = (value: unknown) => (isUnset(value) ? '' : format(value, nameOf)) || 'None';
      return { label, values: [text(a[name]), text(b[name])] };
    });
}
