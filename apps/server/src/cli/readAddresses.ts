import { existsSync, readFileSync } from 'node:fs';

import { emailSchema } from '@rotorbook/domain';

const SEPARATORS = /[\s,;<>"]+/;

function wordsOf(argument: string): string[] {
  if (!existsSync(argument)) return argument.split(SEPARATORS).filter(Boolean);
  // A file may hold headings and other columns: only what has an @ is meant as an address.
  const words = readFileSync(argument, 'utf8').split(SEPARATORS);
  return words.filter((word) => word.includes('@'));
}

/** Reads arguments that are each an address or a file of addresses. */
export function readAddresses(args: readonly string[]): { emails: string[]; unreadable: string[] } {
  const readings = args.flatMap(wordsOf).map((word) => ({ word, ...emailSchema.safeParse(word) }));
  return {
    emails: [...new Set(readings.flatMap(({ data }) => data ?? []))],
    unreadable: readings.filter(({ success }) => !success).map(({ word }) => word),
  };
}
