import { z } from 'zod';

import { recordShape } from '../record/record.validation';
import { typedText } from '../text/text.validation';
import { findTagNamed } from './tag.service';

export const tagFieldsSchema = z.object({
  name: typedText('Tag name', 80).min(1, 'Enter a name for the tag'),
  /** A name from the theme's tag palette. Screens draw any other value in the first colour. */
  color: typedText('Color', 20).default('blue'),
  archived: z.boolean().default(false),
});

export const tagSchema = tagFieldsSchema.extend(recordShape);

export type TagFields = z.output<typeof tagFieldsSchema>;
export type Tag = z.output<typeof tagSchema>;

/** A tag's fields, with a name that none of `others` has. */
export function tagFormSchema(others: readonly Tag[]) {
  return tagFieldsSchema.superRefine(({ name }, context) => {
    const taken = findTagNamed(others, name);
    if (!taken) return;
    const message = `You already have ${taken.name}${taken.archived ? ', archived' : ''}`;
    context.addIssue({ code: 'custom', path: ['name'], message });
  });
}
