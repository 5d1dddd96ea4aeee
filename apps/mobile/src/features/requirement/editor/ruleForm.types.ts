import type { RequirementFields, RuleDraft } from '@rotorbook/domain';
import type { Control } from 'react-hook-form';

export type RuleControl = Control<RuleDraft, unknown, RequirementFields>;

/** `onSubmit` is for Enter in a typed field. */
export type RuleFieldsProps = { control: RuleControl; onSubmit: () => void };
