export { firstRunSteps } from './firstRun.service';
export {
  PROFILE_ID,
  profileFieldsSchema,
  THEME_CHOICES,
  type ProfileFields,
  type ThemeChoice,
} from './profile.validation';
export { starterChoicesSchema, starterRequirements } from './starterRequirements.service';
