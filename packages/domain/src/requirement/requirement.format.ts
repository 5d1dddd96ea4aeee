import { AIRCRAFT_CLASS_LABELS } from '../aircraft/aircraft.choices';
import type { TagMode } from '../condition/condition.service';
import { formatDay } from '../day/day.format';
import { formatHours } from '../hours/hours.format';
import { CATEGORY_LABELS, type TimeCategory } from '../hours/hours.types';
import { needsNewerApp } from '../record/newer.service';
import { countOf, formatCount, joinWords } from '../text/text.format';
import { compactCode } from '../text/text.service';
import { type Measure, MEASURE_NOUNS, TENTHS_PER_COUNT } from './requirement.choices';
import {
  addsUp,
  countsAnyFlying,
  isTask,
  requiredTenths,
  simCreditOf,
  takesSimulator,
} from './requirement.service';
import type { RequirementNames } from './requirement.types';
import type { RequirementFields } from './requirement.validation';

/** A category inside a sentence: `NVG`, `unaided night`, `simulator`. */
export function categoryWord(category: TimeCategory): string {
  if (category === 'sim') return 'simulator';
  const label = CATEGORY_LABELS[category];
  return label === label.toUpperCase() ? label : label.toLowerCase();
}

/** `NG`, `NG/NS`, `Sim`, or `Any` for no mode. */
export function formatModes(modes: readonly TagMode[]): string {
  return modes.join('/').replace('SIM', 'Sim') || 'Any';
}

/** A bare figure: `9.0` of hours, `3` of anything counted. */
export function formatAmount(tenths: number, measure: Measure = 'hours'): string {
  return measure === 'hours'
    ? formatHours(tenths)
    : formatCount(Math.ceil(tenths / TENTHS_PER_COUNT));
}

/** `9.0 h`, `3 landings`. */
export function formatMeasured(tenths: number, measure: Measure = 'hours'): string {
  return measure === 'hours'
    ? `${formatHours(tenths)} h`
    : countOf(Math.ceil(tenths / TENTHS_PER_COUNT), ...MEASURE_NOUNS[measure]);
}

export function requirementDesignations(
  requirement: Pick<RequirementFields, 'aircraftIds'> &
    Partial<Pick<RequirementFields, 'issuedBy'>>,
  names: Pick<RequirementNames, 'aircraft'>,
): string[] {
  if (requirement.issuedBy) return requirement.issuedBy.aircraft;
  return requirement.aircraftIds.map(
    (id) => names.aircraft.find((each) => each.id === id)?.designation ?? 'removed aircraft',
  );
}

export function requirementTagName(
  requirement: RequirementFields,
  names: RequirementNames,
): string {
  const tag = names.tags.find(({ id }) => id === requirement.tagId);
  return tag?.name ?? requirement.issuedBy?.tag ?? 'with a deleted tag';
}

/** The name where nothing around it tells the aircraft: `UH-60L currency`, `UH-60M NVG currency`. */
function nameWithAircraft(requirement: RequirementFields, names: RequirementNames): string {
  const designations = requirementDesignations(requirement, names);
  const isNamed = designations.some((each) =>
    compactCode(requirement.name).includes(compactCode(each)),
  );
  if (isNamed || designations.length === 0) return requirement.name;
  return `${designations.join('/')} ${requirement.name.replace(/^aircraft (?=currency$|hours$)/i, '')}`;
}

/** The name with its aircraft. A task's requirements share a name, so each adds its mode. */
export function requirementTitle(requirement: RequirementFields, names: RequirementNames): string {
  const name = nameWithAircraft(requirement, names);
  const { modes } = requirement;
  return isTask(requirement) && modes.length > 0 ? `${name} (${formatModes(modes)})` : name;
}

/** The name under a heading that already says "Currency" or hours: `NVG`, `Aircraft`. */
export function requirementShortName({ kind, name }: RequirementFields): string {
  return kind === 'readiness_item' ? name : name.replace(/\s+(currency|hours)$/i, '');
}

function inModes({ modes }: RequirementFields): string {
  const words = modes.map((mode) => (mode === 'SIM' ? 'the simulator' : mode));
  return words.length > 0 ? ` in ${joinWords(words, 'or')}` : '';
}

/** What a flight must have to count, to follow a noun: ` tagged Hoist`, ` with NVG time`. */
function qualifier(requirement: RequirementFields, names: RequirementNames): string {
  const { category } = requirement;
  if (category === 'tag') {
    return ` tagged ${requirementTagName(requirement, names)}${inModes(requirement)}`;
  }
  return countsAnyFlying(category) ? '' : ` with ${categoryWord(category)} time`;
}

/** Some of what a requirement counts: `1.0 h NVG`, `9.0 h`, `3 landings`, `2 iterations in NG`. */
export function requirementAmount(
  requirement: RequirementFields,
  tenths: number,
  names: RequirementNames,
): string {
  const { category, measure } = requirement;
  const amount = formatMeasured(tenths, measure);
  if (measure === 'iterations') return amount + inModes(requirement);
  if (measure !== 'hours' || category === 'tag') return amount + qualifier(requirement, names);
  return countsAnyFlying(category) ? amount : `${amount} ${categoryWord(category)}`;
}

/** The unit of a minimum in hours, to follow a number: `aircraft hours`, `hours tagged Hoist`. */
export function requirementUnit(requirement: RequirementFields, names: RequirementNames): string {
  return requirement.category === 'tag'
    ? `hours${qualifier(requirement, names)}`
    : `${categoryWord(requirement.category ?? 'total')} hours`;
}

function whatToLog(requirement: RequirementFields, names: RequirementNames): string {
  const { kind, measure } = requirement;
  const tenths = requiredTenths(requirement);
  const inOneFlight = kind === 'currency' && !addsUp(requirement);
  if (measure !== 'hours') {
    const tag = requirementTagName(requirement, names);
    const amount =
      measure === 'iterations'
        ? `${formatMeasured(tenths, measure)} of ${tag}${inModes(requirement)}`
        : requirementAmount(requirement, tenths, names);
    return inOneFlight && tenths > TENTHS_PER_COUNT ? `${amount} on one flight` : amount;
  }
  if (kind !== 'currency') return `${formatHours(tenths)} ${requirementUnit(requirement, names)}`;
  if (tenths === 0) return `one flight${qualifier(requirement, names)}`;
  const hours = requirementAmount(requirement, tenths, names);
  return inOneFlight ? `one flight of at least ${hours}` : `a total of ${hours}`;
}

function whereToLog(requirement: RequirementFields, names: RequirementNames): string {
  const { kind, aircraftClass, countsCivil, seats, duties } = requirement;
  const named = joinWords(requirementDesignations(requirement, names), 'or');
  const noun =
    aircraftClass && aircraftClass !== 'other'
      ? AIRCRAFT_CLASS_LABELS[aircraftClass].toLowerCase()
      : 'aircraft';
  const saysAny = kind === 'currency' || countsCivil || aircraftClass;
  const any = saysAny && ` in any ${countsCivil ? 'civil or military' : 'military'} ${noun}`;
  return [
    duties.length > 0 && ` as ${joinWords(duties, 'or')}`,
    seats.length > 0 && ` from the ${joinWords(seats, 'or')} seat`,
    named ? ` in the ${named}` : any,
  ]
    .filter(Boolean)
    .join('');
}

function every(count: number, unit: string): string {
  return `every ${count === 1 ? unit : countOf(count, unit)}`;
}

function howOften({ kind, span, windowDays, windowMonths }: RequirementFields): string {
  if (kind !== 'currency') return span === 'year' ? 'each training year' : 'each semiannual period';
  return windowMonths ? every(windowMonths, 'calendar month') : every(windowDays ?? 0, 'day');
}

function simulatorNote(requirement: RequirementFields): string {
  const { category, modes } = requirement;
  const credit = simCreditOf(requirement);
  if (credit > 0) return ` Up to ${formatHours(credit)} h of it can be in a simulator.`;
  if (modes.includes('SIM') || !(countsAnyFlying(category) || category === 'tag')) return '';
  return takesSimulator(requirement)
    ? ' Simulator time counts.'
    : ' Simulator time does not count.';
}

/** The requirement as a plain sentence. */
export function describeRequirement(
  requirement: RequirementFields,
  names: RequirementNames,
): string {
  if (needsNewerApp(requirement)) return 'It was set up in a newer version of Rotorbook.';
  const { kind, dueDate, repeatMonths } = requirement;
  if (kind === 'readiness_item') {
    const repeat = repeatMonths ? `, then ${every(repeatMonths, 'month')}` : '';
    return `Complete by ${dueDate ? formatDay(dueDate) : 'its due date'}${repeat}.`;
  }
  const task = whatToLog(requirement, names) + whereToLog(requirement, names);
  return `Log ${task} ${howOften(requirement)}.${simulatorNote(requirement)}`;
}

/** `Last qualified on 4 Mar 2026`, `21.5 h as of 4 Mar 2026`. */
export function describeStartingPoint({
  kind,
  measure,
  startingPoint,
}: RequirementFields): string | null {
  if (!startingPoint) return null;
  const day = formatDay(startingPoint.asOf);
  return kind === 'currency'
    ? `Last qualified on ${day}`
    : `${formatMeasured(startingPoint.tenths, measure)} as of ${day}`;
}
