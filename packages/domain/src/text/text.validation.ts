import { z } from 'zod';

import { formatCount } from './text.format';

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Text that a person typed: trimmed, bounded and safe to store. It may be blank. */
export function typedText(label: string, maxLength: number) {
  return z
    .string(`${label} must be text`)
    .trim()
    .max(maxLength, `${label} can be up to ${formatCount(maxLength)} characters`)
    .refine((text) => !UNSTORABLE.test(text), `${label} holds a character that cannot be saved`);
}
