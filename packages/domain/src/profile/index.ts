export { firstRunSteps } from './firstRun.service';
export {
  PROFILE_ID,
  profileFieldsSchema,
  THEME_CHOICES,
  TRAINING_STAGES,
  type TrainingStage,
  type ProfileFields,
  type ThemeChoice,
} from './profile.validation';
export { starterChoicesSchema, starterRequirements } from './starterRequirements.service';
