import type { KindedRecord } from '../record/record.kinds';

export const MAX_PUSH_CHANGES = 500;

export type Change = KindedRecord & { changeId: string };

export type PushRequest = { sentAt: string; changes: Change[] };

export type ChangeResult = {
  changeId: string;
  outcome: 'applied' | 'superseded' | 'refused';
  message?: string;
  record?: KindedRecord['record'];
};

export type PushReply = { results: ChangeResult[] };

export type PullReply = { cursor: string; hasMore: boolean; changes: KindedRecord[] };
