import { unescape } from 'node:querystring';

import type { Multipart } from '@fastify/multipart';
import {
  daySchema,
  IMPORT_LIMITS,
  IMPORT_TOO_LARGE,
  importChoicesSchema,
  MAX_FILENAME_LENGTH,
  MAX_IMPORT_BYTES,
} from '@rotorbook/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { Refusal } from '../../refusal';
import type { ParseRequest } from './imports.types';
import { checked } from './json';

const LIMITS = {
  fileSize: MAX_IMPORT_BYTES,
  files: IMPORT_LIMITS.files,
  fields: 50,
  fieldSize: 256 * 1024,
};

const rangeSchema = z.object({ from: daySchema.optional(), to: daySchema.optional() });

const tooLarge = () => new Refusal(413, 'too_large', IMPORT_TOO_LARGE);
const invalid = (message: string) => new Refusal(400, 'invalid_request', message);

async function readParts(parts: AsyncIterable<Multipart>) {
  const files: ParseRequest['files'] = [];
  const crewMembers: string[] = [];
  const range: Record<string, unknown> = {};
  let choices: unknown = {};
  let size = 0;
  for await (const part of parts) {
    if (part.type === 'file') {
      const bytes = await part.toBuffer();
      size += bytes.length;
      if (size > MAX_IMPORT_BYTES) throw tooLarge();
      // Expo's fetch percent-encodes the name.
      files.push({ name: unescape(part.filename || 'file').slice(0, MAX_FILENAME_LENGTH), bytes });
    } else if (part.fieldname === 'crewMember' && part.value) {
      crewMembers.push(String(part.value));
    } else if (part.fieldname === 'from' || part.fieldname === 'to') {
      range[part.fieldname] = part.value;
    } else if (part.fieldname === 'choices') {
      choices = typeof part.value === 'string' ? JSON.parse(part.value) : part.value;
    }
  }
  return { files, crewMembers, choices, range };
}

/** Reads the upload into memory: it never touches a disk. */
export async function readParseRequest(request: FastifyRequest): Promise<ParseRequest> {
  if (!request.isMultipart()) throw invalid('Send the file as multipart/form-data.');
  const parts = await readParts(request.parts({ limits: LIMITS })).catch(
    (error: Error & { statusCode?: number }) => {
      if (error instanceof Refusal || error.statusCode === 413) throw tooLarge();
      throw invalid(
        error instanceof SyntaxError
          ? 'choices must be JSON.'
          : 'The upload did not arrive whole. Try again.',
      );
    },
  );
  if (parts.files.length === 0) throw invalid('Choose a file to import.');

  return {
    ...parts,
    choices: checked(importChoicesSchema, parts.choices),
    range: checked(rangeSchema, parts.range),
  };
}
