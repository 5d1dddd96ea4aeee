export { periodBefore, periodOf } from './period.service';
export {
  describeRequirement,
  requirementShortName,
  requirementTitle,
  requirementUnit,
} from './requirement.format';
export {
  isDoneEarly,
  nextDueDate,
  requirementKey,
  reviseRequirement,
  survivingAdjustments,
  withAdjustment,
  withoutAdjustment,
} from './requirement.service';
export {
  isTemplateId,
  REQUIREMENT_TEMPLATES,
  requirementFromTemplate,
  TEMPLATE_CAUTION,
  templatesOf,
  type TemplateId,
} from './requirement.templates';
export type { Calendar } from './requirement.types';
export {
  REQUIREMENT_KIND_LABELS,
  MAX_MINIMUM_TENTHS,
  REQUIREMENT_KINDS,
  REQUIREMENT_CATEGORIES,
  type RequirementKind,
  type RequirementCategory,
} from './requirement.choices';
export {
  blankRequirement,
  requirementFieldsSchema,
  requirementSchema,
  type Adjustment,
  type Requirement,
  type RequirementFields,
} from './requirement.validation';
export {
  customRequirement,
  draftOfRequirement,
  startingRequirement,
  suggestedRequirementName,
  type RequirementDraft,
} from './requirementDraft.service';
export {
  adjustmentFormSchema,
  completionFormSchema,
  requirementDraftSchema,
} from './requirementDraft.validation';
