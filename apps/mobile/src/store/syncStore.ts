import type { SyncState } from '@rotorbook/sync';
import { create } from 'zustand';

export const useSyncState = create<SyncState>(() => ({
  running: false,
  problem: null,
  pending: 0,
  refused: [],
  unreadable: 0,
  lastSyncedAt: null,
  progress: null,
}));
