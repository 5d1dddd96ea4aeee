export { periodBefore, periodOf } from './period.service';
export {
  describeRequirement,
  REQUIREMENT_KIND_LABELS,
  requirementShortName,
  requirementTitle,
  requirementUnit,
} from './requirement.format';
export {
  isDoneEarly,
  nextDueDate,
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
  blankRequirement,
  MAX_MINIMUM_TENTHS,
  REQUIREMENT_KINDS,
  requirementFieldsSchema,
  requirementSchema,
  REQUIREMENT_CATEGORIES,
  type Adjustment,
  type Requirement,
  type RequirementFields,
  type RequirementKind,
  type RequirementCategory,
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
