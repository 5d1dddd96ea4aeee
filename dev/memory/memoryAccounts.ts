import type { Account, Entitlement, Logbook } from '@rotorbook/domain';

import { recordsOfLogbook } from '../sample/logbookRecords';
import { seededRandom } from '../sample/random';
import { paidUp } from '../store/plans';
import { writeRecords, type MemoryLogbook } from './memorySync';

export type MemoryAccount = {
  id: string;
  email: string;
  entitlement: Entitlement | null;
  tokens: string[];
  logbook: MemoryLogbook;
  mailReminders?: boolean;
};

/** All that the in-memory API knows, as plain JSON. */
export type MemoryState = {
  accounts: MemoryAccount[];
  codes: Record<string, string | undefined>;
  deletedIds?: string[];
};

export type AccountSketch = {
  email?: string;
  logbook?: Partial<Logbook>;
  /** What differs from a paid-up annual plan, or null for no entitlement. */
  entitlement?: Partial<Entitlement> | null;
};

// Hermes has no `crypto`, and nothing here is a secret.
const random = seededRandom(Math.random() * 2 ** 32);

export const newCode = () => String(random.between(100_000, 999_999));

export function addAccount(state: MemoryState, sketch: AccountSketch): MemoryAccount {
  const id = random.uuid();
  const {
    email = `pilot-${id.slice(0, 8)}@rotorbook.test`,
    logbook = {},
    entitlement = {},
  } = sketch;
  const account: MemoryAccount = {
    id,
    email,
    entitlement: entitlement && { ...paidUp('annual'), ...entitlement },
    tokens: [],
    logbook: { epoch: id, rows: [], history: [] },
  };
  writeRecords(account.logbook, recordsOfLogbook(logbook, new Date()));
  state.accounts.push(account);
  return account;
}

export function addSession(account: MemoryAccount): string {
  const token = random.uuid();
  account.tokens.push(token);
  return token;
}

export function describeAccount({ id, email, entitlement }: MemoryAccount): Account {
  return { user: { id, email }, entitlement, serverTime: new Date().toISOString() };
}
