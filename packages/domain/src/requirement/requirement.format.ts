import { formatDay } from '../day/day.format';
import { formatHours } from '../hours/hours.format';
import { CATEGORY_LABELS, type TimeCategory } from '../hours/hours.types';
import { countOf, joinWords } from '../text/text.format';
import { compactCode } from '../text/text.service';
import { countsAnyFlying, takesSimulator } from './requirement.service';
import type { RuleNames } from './requirement.types';
import type { RequirementFields, RequirementKind } from './requirement.validation';

export const RULE_KIND_LABELS: Record<RequirementKind, string> = {
  currency: 'Currency',
  semiannual_min: 'Minimums',
  readiness_item: 'Training and other items',
};

/** A category inside a sentence: `NVG`, `unaided night`, `simulator`. */
export function categoryWord(category: TimeCategory): string {
  if (category === 'sim') return 'simulator';
  const label = CATEGORY_LABELS[category];
  return label === label.toUpperCase() ? label : label.toLowerCase();
}

export function ruleDesignations(
  rule: Pick<RequirementFields, 'aircraftIds'>,
  names: RuleNames,
): string[] {
  return rule.aircraftIds.map(
    (id) => names.aircraft.find((each) => each.id === id)?.designation ?? 'removed aircraft',
  );
}

export function ruleTagName(rule: RequirementFields, names: RuleNames): string {
  return names.tags.find((tag) => tag.id === rule.tagId)?.name ?? 'with a deleted tag';
}

/** The name where nothing around it tells the aircraft: `UH-60L currency`, `UH-60M NVG currency`. */
export function ruleTitle(rule: RequirementFields, names: RuleNames): string {
  const designations = ruleDesignations(rule, names);
  const isNamed = designations.some((each) => compactCode(rule.name).includes(compactCode(each)));
  if (isNamed || designations.length === 0) return rule.name;
  return `${designations.join('/')} ${rule.name.replace(/^aircraft (?=currency$|hours$)/i, '')}`;
}

/** The name under a heading that already says "Currency" or hours: `NVG`, `Aircraft`. */
export function ruleShortName({ kind, name }: RequirementFields): string {
  return kind === 'readiness_item' ? name : name.replace(/\s+(currency|hours)$/i, '');
}

/** Some of what the rule counts: `1.0 h NVG`, `2.0 h tagged Hoist`, or plain `9.0 h`. */
export function ruleHours(rule: RequirementFields, tenths: number, names: RuleNames): string {
  const hours = `${formatHours(tenths)} h`;
  const { category } = rule;
  if (category === 'tag') return `${hours} tagged ${ruleTagName(rule, names)}`;
  if (countsAnyFlying(category)) return hours;
  return `${hours} ${categoryWord(category)}`;
}

/** A rule's unit, to follow a number: `aircraft hours`, `hours tagged Hoist`. */
export function ruleUnit(rule: RequirementFields, names: RuleNames): string {
  return rule.category === 'tag'
    ? `hours tagged ${ruleTagName(rule, names)}`
    : `${categoryWord(rule.category ?? 'total')} hours`;
}

function currencyTask(rule: RequirementFields, names: RuleNames): string {
  const { category, minTenths } = rule;
  if (minTenths) {
    const hours = ruleHours(rule, minTenths, names);
    return rule.accumulate ? `a total of ${hours}` : `one flight of at least ${hours}`;
  }
  if (category === 'tag') return `one flight tagged ${ruleTagName(rule, names)}`;
  if (countsAnyFlying(category)) return 'one flight';
  return `one flight with ${categoryWord(category)} time`;
}

function simulatorNote(rule: RequirementFields): string {
  if (!countsAnyFlying(rule.category) && rule.category !== 'tag') return '';
  return takesSimulator(rule) ? ' Simulator time counts.' : ' Simulator time does not count.';
}

function every(count: number, unit: string): string {
  return `every ${count === 1 ? unit : countOf(count, unit)}`;
}

/** The rule as a plain sentence. */
export function describeRule(rule: RequirementFields, names: RuleNames): string {
  if (rule.kind === 'readiness_item') {
    const repeat = rule.repeatMonths ? `, then ${every(rule.repeatMonths, 'month')}` : '';
    return `Complete by ${rule.dueDate ? formatDay(rule.dueDate) : 'its due date'}${repeat}.`;
  }
  const aircraft = joinWords(ruleDesignations(rule, names), 'or');
  if (rule.kind === 'currency') {
    const where = aircraft ? `the ${aircraft}` : 'any aircraft';
    const often = every(rule.windowDays ?? 0, 'day');
    return `Log ${currencyTask(rule, names)} in ${where} ${often}.${simulatorNote(rule)}`;
  }
  const hours = `${formatHours(rule.minTenths ?? 0)} ${ruleUnit(rule, names)}`;
  const period = rule.span === 'year' ? 'training year' : 'semiannual period';
  return `Log ${hours}${aircraft && ` in the ${aircraft}`} each ${period}.${simulatorNote(rule)}`;
}
