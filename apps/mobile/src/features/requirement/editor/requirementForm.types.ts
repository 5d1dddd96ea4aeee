import type { RequirementFields, RequirementDraft } from '@rotorbook/domain';
import type { Control } from 'react-hook-form';

export type RequirementControl = Control<RequirementDraft, unknown, RequirementFields>;

/** `onSubmit` is for Enter in a typed field. */
export type RequirementFieldsProps = { control: RequirementControl; onSubmit: () => void };
