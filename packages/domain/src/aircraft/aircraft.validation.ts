import { z } from 'zod';

import { idSchema, recordShape } from '../record/record.validation';
import { typedText } from '../text/text.validation';
import { AIRCRAFT_CLASSES, ENGINE_KINDS } from './aircraft.choices';
import { aircraftKey, findAircraftNamed } from './aircraft.service';
import { withModelFacts } from './knownModels.service';

const ENGINES_RANGE = 'An aircraft has from 0 to 8 engines';

export const aircraftFieldsSchema = z.object({
  designation: typedText('Model', 40).refine(
    (designation) => aircraftKey(designation) !== '',
    'Enter the model, such as UH-60M',
  ),
  archived: z.boolean().default(false),
  simulator: z.boolean().default(false),
  /** Null until the pilot says, for a model that is not known. Only `false` is military. */
  civil: z.boolean().nullable().default(null),
  class: z
    .enum(AIRCRAFT_CLASSES, 'A class is helicopter, airplane_single, airplane_multi or other')
    .nullable()
    .default(null),
  engine: z.enum(ENGINE_KINDS, 'An engine is piston, turbine or jet').nullable().default(null),
  engines: z
    .int(ENGINES_RANGE)
    .min(0, ENGINES_RANGE)
    .max(8, ENGINES_RANGE)
    .nullable()
    .default(null),
  /** For a simulator, the aircraft that it stands for. Read it through `simulatedAircraft`. */
  simulatesId: idSchema().nullable().default(null),
});

// It is typed as always present because `withModelFacts` fills it in from the designation.
const simulatorByName = z.boolean().optional() as z.ZodType as z.ZodDefault<z.ZodBoolean>;

export const aircraftSchema = aircraftFieldsSchema
  .extend({ simulator: simulatorByName, ...recordShape })
  .overwrite(withModelFacts);

export type AircraftFields = z.output<typeof aircraftFieldsSchema>;
export type Aircraft = z.output<typeof aircraftSchema>;

type FormRules = { others: readonly Aircraft[]; isNew?: boolean; hasFlownHours?: boolean };

/**
 * An aircraft's fields, with a model that none of `others` has. A new one may name an archived
 * model, which restores it, and any other must say whether it is civil.
 */
export function aircraftFormSchema<Draft extends AircraftFields = AircraftFields>(
  rules: FormRules,
) {
  return z.custom<Draft>().transform((draft, context): Draft => {
    const refuse = (field: keyof AircraftFields, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    // The other fields are chosen, not typed, and may hold a newer version's values.
    const { data, error } = aircraftFieldsSchema.pick({ designation: true }).safeParse(draft);
    for (const { message } of error?.issues ?? []) refuse('designation', message);

    const taken = findAircraftNamed(rules.others, draft.designation);
    if (taken && !(rules.isNew && taken.archived)) {
      const wayOut = rules.isNew ? '' : '. To make them one, use Merge';
      refuse(
        'designation',
        `You already have ${taken.designation}${taken.archived ? ', archived' : ''}${wayOut}`,
      );
    }
    if (rules.isNew && data && !taken && draft.civil === null) {
      refuse('civil', 'Choose military or civil');
    }
    if (draft.simulator && rules.hasFlownHours) {
      refuse('simulator', 'It has day or night hours, so it cannot be a simulator');
    }
    return { ...draft, ...data };
  });
}
