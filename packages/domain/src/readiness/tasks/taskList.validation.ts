import { z } from 'zod';

import type { TagMode } from '../../condition/condition.service';
import { MAX_REQUIREMENT_NAME, PERIOD_SPANS } from '../../requirement/requirement.choices';
import { formatModes } from '../../requirement/requirement.format';
import { typedCountSchema } from '../../requirement/requirementForms.validation';
import { typedText } from '../../text/text.validation';
import { readTaskList } from './taskList.reader';
import type { ListedTask } from './taskList.types';

const scopeShape = { span: z.enum(PERIOD_SPANS), aircraftIds: z.array(z.string()) };

/** The form that takes a pasted list. */
export const pastedTasksFormSchema = z
  .object({ ...scopeShape, text: z.string() })
  .transform(({ text, ...scope }) => ({ scope, tasks: readTaskList(text).tasks }))
  .refine(({ tasks }) => tasks.length > 0, {
    path: ['text'],
    message: 'Paste or type at least one task with its number of times',
  });

/** The modes that the form for one task has a box for. The last is any mode. */
export const TASK_FORM_MODES: TagMode[][] = [
  ['D'],
  ['N'],
  ['NG'],
  ['NS'],
  ['H'],
  ['W'],
  ['SIM'],
  [],
];

/** The form that takes one task. */
export const oneTaskFormSchema = z
  .object({
    ...scopeShape,
    name: typedText('Name', MAX_REQUIREMENT_NAME).min(1, 'Enter a name'),
    times: z.record(z.string(), typedCountSchema),
  })
  .transform(({ name, times, ...scope }, context) => {
    const counts = TASK_FORM_MODES.map((modes) => ({
      modes,
      count: times[formatModes(modes)] ?? 0,
      doneSoFar: 0,
    })).filter(({ count }) => count > 0);
    if (counts.length === 0) {
      context.addIssue({
        code: 'custom',
        path: ['times', 'all'],
        message: 'Enter a number for a mode',
      });
    }
    const tasks: ListedTask[] = [{ name, span: null, counts }];
    return { scope, tasks };
  });
