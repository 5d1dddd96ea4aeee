import { periodOf } from './period.service';
import type { RequirementCategory, RequirementKind } from './requirement.choices';
import { suggestedWarnDays } from './requirement.service';
import type { Calendar } from './requirement.types';
import { blankRequirement, type RequirementFields } from './requirement.validation';

/** Shown above templates wherever they are offered: their numbers are no authority. */
export const TEMPLATE_CAUTION = 'Check these against your DA 7120 task list';
export const CIVIL_TEMPLATE_CAUTION = 'Check these against 14 CFR 61 and your certificates';

type RequirementTemplate = Partial<RequirementFields> & {
  kind: RequirementKind;
  name: string;
  summary: string;
};

function currency(
  name: string,
  summary: string,
  fields: Partial<RequirementFields>,
): RequirementTemplate {
  return { kind: 'currency', name, summary, windowDays: 60, ...fields };
}

function minimum(
  name: string,
  summary: string,
  category: RequirementCategory,
): RequirementTemplate {
  return { kind: 'semiannual_min', name, summary, category };
}

function yearly(name: string): RequirementTemplate {
  return { kind: 'readiness_item', name, summary: 'Every year', repeatMonths: 12 };
}

function civil(
  name: string,
  summary: string,
  fields: Partial<RequirementFields>,
): RequirementTemplate {
  const counted = { category: 'total', countsCivil: true, accumulate: true } as const;
  return { kind: 'currency', name, summary, ...counted, ...fields };
}

function civilItem(name: string, summary: string, repeatMonths: number): RequirementTemplate {
  return { kind: 'readiness_item', name, summary, repeatMonths, countsCivil: true };
}

const ONE_HOUR = 'One flight of 1.0 h in 60 days';

export const REQUIREMENT_TEMPLATES = {
  aircraft_currency: currency('Aircraft currency', 'One flight in 60 days', { category: 'total' }),
  nvg_currency: currency('NVG currency', ONE_HOUR, { category: 'nvg', minTenths: 10 }),
  nvs_currency: currency('NVS currency', ONE_HOUR, { category: 'nvs', minTenths: 10 }),
  task_currency: currency('Hoist', 'Or another tagged task, once in 90 days', {
    category: 'tag',
    windowDays: 90,
  }),
  aircraft_hours: minimum('Aircraft hours', 'Day and night, without the simulator', 'aircraft'),
  nvg_hours: minimum('NVG hours', 'Time under goggles', 'nvg'),
  hood_hours: minimum('Hood hours', 'Simulated instrument time', 'hood'),
  unaided_night_hours: minimum('Unaided night hours', 'Night less NVG and NVS', 'unaided_night'),
  simulator_hours: minimum('Simulator hours', 'Time in any training device', 'sim'),
  flight_physical: yearly('Flight physical'),
  standardization_evaluation: yearly('Standardization evaluation'),
  instrument_evaluation: yearly('Instrument evaluation'),
  nvg_evaluation: yearly('NVG evaluation'),
  operators_manual_exam: yearly('Operator’s manual exam'),
  civil_landings: civil('Landings', 'Three in 90 days, by class', {
    measure: 'landings',
    minCount: 3,
    windowDays: 90,
  }),
  civil_night_landings: civil('Night landings', 'Three to a full stop in 90 days, by class', {
    measure: 'night_landings',
    minCount: 3,
    windowDays: 90,
  }),
  civil_approaches: civil('Approaches', 'Six in six calendar months', {
    measure: 'approaches',
    minCount: 6,
    windowMonths: 6,
  }),
  civil_holds: civil('Holds', 'One in six calendar months', {
    measure: 'holds',
    minCount: 1,
    windowMonths: 6,
  }),
  civil_nvg_operations: civil('NVG operations', 'Six in two calendar months, in a helicopter', {
    measure: 'nvg_operations',
    minCount: 6,
    windowMonths: 2,
    aircraftClass: 'helicopter',
  }),
  flight_review: civilItem('Flight review', 'Every 24 calendar months', 24),
  civil_medical: civilItem('FAA medical', 'Its class and your age set the months', 12),
};

export type TemplateId = keyof typeof REQUIREMENT_TEMPLATES;

export function isTemplateId(id: string): id is TemplateId {
  return Object.keys(REQUIREMENT_TEMPLATES).includes(id);
}

const TEMPLATE_IDS = Object.keys(REQUIREMENT_TEMPLATES).filter(isTemplateId);

/** Offered only to a pilot who has a civil aircraft, or who asks. */
export const CIVIL_TEMPLATES = TEMPLATE_IDS.filter((id) => REQUIREMENT_TEMPLATES[id].countsCivil);

/** The Army templates of a kind. */
export function templatesOf(kind: RequirementKind): TemplateId[] {
  return TEMPLATE_IDS.filter(
    (id) => REQUIREMENT_TEMPLATES[id].kind === kind && !CIVIL_TEMPLATES.includes(id),
  );
}

/**
 * A template as a requirement made today. What only the aviator knows is left null: a minimum's
 * hours, a task's tag, and a due date that no birth month sets.
 */
export function requirementFromTemplate(
  id: TemplateId,
  { today, birthMonth }: Calendar,
  own: Partial<RequirementFields> = {},
): RequirementFields {
  const { summary, ...template } = REQUIREMENT_TEMPLATES[id];
  const fields = { ...blankRequirement(template.kind), ...template };
  const isDated = fields.kind === 'readiness_item' && !fields.countsCivil && birthMonth !== null;
  const dueDate = isDated ? periodOf(today, birthMonth, 'year').end : null;
  return { ...fields, warnDays: suggestedWarnDays(fields), dueDate, createdOn: today, ...own };
}
