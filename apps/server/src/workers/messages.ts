import type { Config } from '../config/config';
import type { Refusal } from '../refusal';

export type JobRequest = {
  name: string;
  input: unknown;
  now: Date;
  config: Pick<Config, 'databaseUrl' | 'statementMs' | 'publicUrl'>;
};

/** An error loses its class and its fields between processes, so they cross as data. */
export type JobOutcome =
  | { result: unknown }
  | { refusal: Pick<Refusal, 'status' | 'code' | 'message'> }
  | { error: Error; fields: { code: unknown; constraint: unknown } };

export type JobReply = JobOutcome & { residentBytes: number };
