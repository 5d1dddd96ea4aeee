import { z } from 'zod';

import { recordShape } from '../record/record.validation';
import { typedText } from '../text/text.validation';
import { aircraftKey, findAircraftNamed } from './aircraft.service';

export const aircraftFieldsSchema = z.object({
  designation: typedText('Model', 40).refine(
    (designation) => aircraftKey(designation) !== '',
    'Enter the model, such as UH-60M',
  ),
  archived: z.boolean().default(false),
  simulator: z.boolean().default(false),
});

export const aircraftSchema = aircraftFieldsSchema.extend(recordShape);

export type AircraftFields = z.output<typeof aircraftFieldsSchema>;
export type Aircraft = z.output<typeof aircraftSchema>;

/** An aircraft's fields, with a model that none of `others` has. */
export function aircraftFormSchema(others: readonly Aircraft[]) {
  return aircraftFieldsSchema.superRefine(({ designation }, context) => {
    const taken = findAircraftNamed(others, designation);
    if (!taken) return;
    const message = `You already have ${taken.designation}${taken.archived ? ', archived' : ''}`;
    context.addIssue({ code: 'custom', path: ['designation'], message });
  });
}
