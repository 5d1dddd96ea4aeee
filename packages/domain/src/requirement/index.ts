export {
  adjustmentFor,
  EXCUSES,
  proposeProration,
  PRORATED,
  reviseRequirement,
  withAdjustment,
  withoutAdjustment,
} from './adjustment.service';
export { earlierDueDate, movedWithBirthMonth, nextDueDate } from './dueDate.service';
export { currencyOffers, startingRequirement, type CurrencyOffer } from './offers.service';
export { periodBefore, periodOf } from './period.service';
export {
  MAX_MINIMUM_TENTHS,
  MEASURE_NOUNS,
  MEASURES,
  REQUIREMENT_CATEGORIES,
  REQUIREMENT_KIND_LABELS,
  REQUIREMENT_KINDS,
  type Measure,
  type PeriodSpan,
  type RequirementCategory,
  type RequirementKind,
} from './requirement.choices';
export {
  describeRequirement,
  describeStartingPoint,
  formatAmount,
  formatMeasured,
  formatModes,
  requirementDesignations,
  requirementShortName,
  requirementTitle,
  requirementUnit,
} from './requirement.format';
export {
  addsUp,
  countsTheSame,
  isCivilRequirement,
  isTask,
  requiredTenths,
  requirementKey,
  simCreditOf,
} from './requirement.service';
export {
  CIVIL_TEMPLATE_CAUTION,
  CIVIL_TEMPLATES,
  isTemplateId,
  REQUIREMENT_TEMPLATES,
  requirementFromTemplate,
  TEMPLATE_CAUTION,
  templatesOf,
  type TemplateId,
} from './requirement.templates';
export type { Calendar, RequirementNames, StatusAircraft } from './requirement.types';
export {
  blankRequirement,
  requirementFieldsSchema,
  requirementSchema,
  type Adjustment,
  type ProratedDates,
  type Requirement,
  type RequirementFields,
} from './requirement.validation';
export {
  customRequirement,
  draftOfRequirement,
  suggestedRequirementName,
  type RequirementDraft,
} from './requirementDraft.service';
export {
  convertedWindow,
  requirementDraftSchema,
  suggestedWarning,
} from './requirementDraft.validation';
export {
  adjustmentFormSchema,
  completionFormSchema,
  startingPointFormSchema,
  typedAmountSchema,
} from './requirementForms.validation';
