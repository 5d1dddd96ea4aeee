import { z } from 'zod';

import { dutyRolesSchema, sortieAdditionSchema } from '../civil/civil.validation';
import { recordShape } from '../record/record.validation';
import { typedText } from '../text/text.validation';

/** An account has one profile, so every device gives it this id. */
export const PROFILE_ID = '00000000-0000-4000-8000-000000000000';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export const TRAINING_STAGES = ['student', 'progression', 'trained'] as const;
export type TrainingStage = (typeof TRAINING_STAGES)[number];

export const profileFieldsSchema = z.object({
  displayName: typedText('Name', 100).default(''),
  rank: typedText('Rank', 30).default(''),
  birthMonth: z.int('A birth month is from 1 to 12').min(1).max(12).nullable().default(null),
  /** Decides which requirements are offered, and nothing about their status. */
  trainingStage: z.enum(TRAINING_STAGES).nullable().default(null),
  theme: z.enum(THEME_CHOICES).default('system'),
  dutyRoles: dutyRolesSchema,
  sortieAdditionTenths: sortieAdditionSchema,
});

export const profileSchema = profileFieldsSchema.extend({
  ...recordShape,
  id: z.literal(PROFILE_ID),
});

export type ProfileFields = z.output<typeof profileFieldsSchema>;
