import { periodOf } from './period.service';
import type { Calendar } from './requirement.types';
import { type RequirementKind, type RequirementCategory } from './requirement.choices';
import { blankRequirement, type RequirementFields } from './requirement.validation';

/** Shown above templates wherever they are offered: their numbers are no authority. */
export const TEMPLATE_CAUTION = 'Check these against your DA 7120 task list';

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
};

export type TemplateId = keyof typeof REQUIREMENT_TEMPLATES;

export function isTemplateId(id: string): id is TemplateId {
  return Object.keys(REQUIREMENT_TEMPLATES).includes(id);
}

export function templatesOf(kind: RequirementKind): TemplateId[] {
  return Object.keys(REQUIREMENT_TEMPLATES)
    .filter(isTemplateId)
    .filter((id) => REQUIREMENT_TEMPLATES[id].kind === kind);
}

/**
 * A template as a requirement made today. What only the aviator knows is left null: a minimum's hours,
 * a task's tag and, with no birth month, a due date.
 */
export function requirementFromTemplate(
  id: TemplateId,
  { today, birthMonth }: Calendar,
  own: Partial<RequirementFields> = {},
): RequirementFields {
  const { summary, ...fields } = REQUIREMENT_TEMPLATES[id];
  const isDated = fields.kind === 'readiness_item' && birthMonth !== null;
  const dueDate = isDated ? periodOf(today, birthMonth, 'year').end : null;
  return { ...blankRequirement(fields.kind), ...fields, dueDate, createdOn: today, ...own };
}
