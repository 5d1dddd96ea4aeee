import type { RequirementDraft, RequirementFields } from '@rotorbook/domain';
import type { UseFormReturn } from 'react-hook-form';

export type RequirementFormState = UseFormReturn<RequirementDraft, unknown, RequirementFields>;
export type RequirementControl = RequirementFormState['control'];

/** `onSubmit` is for Enter in a typed field. */
export type RequirementFieldsProps = { control: RequirementControl; onSubmit: () => void };
