export { firstRunSteps, hasMinimums } from './firstRun.service';
export {
  PROFILE_ID,
  profileFieldsSchema,
  THEME_CHOICES,
  TRAINING_STAGES,
  type TrainingStage,
  type ProfileFields,
  type ThemeChoice,
} from './profile.validation';
export {
  chosenRequirements,
  starterFormSchema,
  starterOffers,
  type StarterChoices,
  type StarterDraft,
  type StarterOffer,
} from './starterRequirements.service';
