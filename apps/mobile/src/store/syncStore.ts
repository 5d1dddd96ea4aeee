import { create } from 'zustand';

import type { SyncState } from '@/sync/sync.types';

export const useSyncState = create<SyncState>(() => ({
  running: false,
  problem: null,
  pending: 0,
  refused: [],
  unreadable: 0,
  lastSyncedAt: null,
  progress: null,
}));
