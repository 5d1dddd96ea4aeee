export { periodBefore, periodOf } from './period.service';
export {
  describeRule,
  RULE_KIND_LABELS,
  ruleShortName,
  ruleTitle,
  ruleUnit,
} from './requirement.format';
export {
  isDoneEarly,
  nextDueDate,
  reviseRule,
  survivingAdjustments,
  withAdjustment,
  withoutAdjustment,
} from './requirement.service';
export {
  isTemplateId,
  RULE_TEMPLATES,
  ruleFromTemplate,
  TEMPLATE_CAUTION,
  templatesOf,
  type TemplateId,
} from './requirement.templates';
export type { Calendar } from './requirement.types';
export {
  blankRule,
  MAX_MINIMUM_TENTHS,
  REQUIREMENT_KINDS,
  requirementFieldsSchema,
  requirementSchema,
  RULE_CATEGORIES,
  type Adjustment,
  type Requirement,
  type RequirementFields,
  type RequirementKind,
  type RuleCategory,
} from './requirement.validation';
export {
  customRule,
  draftOfRule,
  startingRule,
  suggestedRuleName,
  type RuleDraft,
} from './ruleDraft.service';
export {
  adjustmentFormSchema,
  completionFormSchema,
  ruleDraftSchema,
} from './ruleDraft.validation';
