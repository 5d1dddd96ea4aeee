import { z } from 'zod';

const compiledSchemas = new Map<z.ZodType, z.ZodType>();

/** The same schema, quicker over the many records of a push or an import. */
export function compiled<Schema extends z.ZodType>(schema: Schema): Schema {
  if (!compiledSchemas.has(schema)) compiledSchemas.set(schema, z.compile(schema));
  return compiledSchemas.get(schema) as Schema;
}
