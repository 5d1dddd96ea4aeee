import type { Api, FailureKind } from '@rotorbook/client';

import type { LogbookView } from './logbookView';
import type { OtherTabs } from './otherTabs.types';
import type { KeyValueStorage } from './storage/keyValueStorage';
import type { QueuedChange } from './storage/outboxFormat';

/** A record as the device shows it, with its last queued change and why the server refused it. */
export type RefusedChange = QueuedChange & { refusal: string };

export type SyncProblem = { kind: FailureKind | 'storage' | 'update_required'; message: string };

export type SyncState = {
  running: boolean;
  /** Why the last run stopped short, until one succeeds. */
  problem: SyncProblem | null;
  /** How many records have an edit that the server has yet to take or refuse. */
  pending: number;
  refused: readonly RefusedChange[];
  /** How many saves are in storage but cannot be read. */
  unreadable: number;
  lastSyncedAt: string | null;
  /** Set during a pull of more than one page. */
  progress: { received: number; total: number } | null;
};

/** Everything that the engine knows of the platform, so that the same code runs in Node. */
export type EngineOptions = {
  userId: string;
  appVersion: string;
  api: Api['sync'];
  storage: KeyValueStorage;
  tabs: OtherTabs;
  now: () => Date;
  timeZone: () => string;
  newId: () => string;
  newChangeId: () => string;
  onLogbook: (logbook: LogbookView) => void;
  onState: (state: Partial<SyncState>) => void;
};
