import { formatDay } from '../day/day.format';
import { formatHours } from '../hours/hours.format';
import { CATEGORY_LABELS, type TimeCategory } from '../hours/hours.types';
import { countOf, joinWords } from '../text/text.format';
import { compactCode } from '../text/text.service';
import { countsAnyFlying, takesSimulator } from './requirement.service';
import type { RequirementNames } from './requirement.types';
import type { RequirementFields } from './requirement.validation';

/** A category inside a sentence: `NVG`, `unaided night`, `simulator`. */
export function categoryWord(category: TimeCategory): string {
  if (category === 'sim') return 'simulator';
  const label = CATEGORY_LABELS[category];
  return label === label.toUpperCase() ? label : label.toLowerCase();
}

export function requirementDesignations(
  requirement: Pick<RequirementFields, 'aircraftIds'>,
  names: RequirementNames,
): string[] {
  return requirement.aircraftIds.map(
    (id) => names.aircraft.find((each) => each.id === id)?.designation ?? 'removed aircraft',
  );
}

export function requirementTagName(
  requirement: RequirementFields,
  names: RequirementNames,
): string {
  return names.tags.find((tag) => tag.id === requirement.tagId)?.name ?? 'with a deleted tag';
}

/** The name where nothing around it tells the aircraft: `UH-60L currency`, `UH-60M NVG currency`. */
export function requirementTitle(requirement: RequirementFields, names: RequirementNames): string {
  const designations = requirementDesignations(requirement, names);
  const isNamed = designations.some((each) =>
    compactCode(requirement.name).includes(compactCode(each)),
  );
  if (isNamed || designations.length === 0) return requirement.name;
  return `${designations.join('/')} ${requirement.name.replace(/^aircraft (?=currency$|hours$)/i, '')}`;
}

/** The name under a heading that already says "Currency" or hours: `NVG`, `Aircraft`. */
export function requirementShortName({ kind, name }: RequirementFields): string {
  return kind === 'readiness_item' ? name : name.replace(/\s+(currency|hours)$/i, '');
}

/** Some of what the requirement counts: `1.0 h NVG`, `2.0 h tagged Hoist`, or plain `9.0 h`. */
export function requirementHours(
  requirement: RequirementFields,
  tenths: number,
  names: RequirementNames,
): string {
  const hours = `${formatHours(tenths)} h`;
  const { category } = requirement;
  if (category === 'tag') return `${hours} tagged ${requirementTagName(requirement, names)}`;
  if (countsAnyFlying(category)) return hours;
  return `${hours} ${categoryWord(category)}`;
}

/** A requirement's unit, to follow a number: `aircraft hours`, `hours tagged Hoist`. */
export function requirementUnit(requirement: RequirementFields, names: RequirementNames): string {
  return requirement.category === 'tag'
    ? `hours tagged ${requirementTagName(requirement, names)}`
    : `${categoryWord(requirement.category ?? 'total')} hours`;
}

function currencyTask(requirement: RequirementFields, names: RequirementNames): string {
  const { category, minTenths } = requirement;
  if (minTenths) {
    const hours = requirementHours(requirement, minTenths, names);
    return requirement.accumulate ? `a total of ${hours}` : `one flight of at least ${hours}`;
  }
  if (category === 'tag') return `one flight tagged ${requirementTagName(requirement, names)}`;
  if (countsAnyFlying(category)) return 'one flight';
  return `one flight with ${categoryWord(category)} time`;
}

function simulatorNote(requirement: RequirementFields): string {
  if (!countsAnyFlying(requirement.category) && requirement.category !== 'tag') return '';
  return takesSimulator(requirement)
    ? ' Simulator time counts.'
    : ' Simulator time does not count.';
}

function every(count: number, unit: string): string {
  return `every ${count === 1 ? unit : countOf(count, unit)}`;
}

/** The requirement as a plain sentence. */
export function describeRequirement(
  requirement: RequirementFields,
  names: RequirementNames,
): string {
  if (requirement.kind === 'readiness_item') {
    const repeat = requirement.repeatMonths
      ? `, then ${every(requirement.repeatMonths, 'month')}`
      : '';
    return `Complete by ${requirement.dueDate ? formatDay(requirement.dueDate) : 'its due date'}${repeat}.`;
  }
  const aircraft = joinWords(requirementDesignations(requirement, names), 'or');
  if (requirement.kind === 'currency') {
    const where = aircraft ? `the ${aircraft}` : 'any aircraft';
    const often = every(requirement.windowDays ?? 0, 'day');
    return `Log ${currencyTask(requirement, names)} in ${where} ${often}.${simulatorNote(requirement)}`;
  }
  const hours = `${formatHours(requirement.minTenths ?? 0)} ${requirementUnit(requirement, names)}`;
  const period = requirement.span === 'year' ? 'training year' : 'semiannual period';
  return `Log ${hours}${aircraft && ` in the ${aircraft}`} each ${period}.${simulatorNote(requirement)}`;
}
