import type { FieldMerges } from '../record/record.validation';
import type { ProfileFields } from './profile.validation';

export const PROFILE_MERGES: FieldMerges<ProfileFields> = {
  displayName: 'alone',
  rank: 'alone',
  birthMonth: 'alone',
  trainingStage: 'alone',
  theme: 'alone',
  dutyRoles: 'set:duty',
  sortieAdditionTenths: 'alone',
};
