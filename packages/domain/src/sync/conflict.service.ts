import type { SettledChange } from './sync.types';
import type { SentChange } from './sync.validation';

/** Clocks that agree this closely are taken for one clock seen through different delays. */
const SAME_CLOCK_MS = 30_000;

/** Reviving an aircraft and merging it each add a millisecond, and neither is anyone's edit. */
const TIDYING_MS = 2;

/** The device that sent a push, and the moment of sending by its clock and by the server's. */
export type Sender = { deviceId: string; sentAt: number; now: number };

type Timing = Pick<SettledChange, 'deviceId' | 'stampedAt' | 'sequence' | 'madeAt'>;

/** Trusts only how long ago the device says the edit was, so a wrong clock gains nothing. */
export function timingOf(change: SentChange, updatedAt: string, sender: Sender): Timing {
  const { deviceId, now } = sender;
  const sentAt = change.offeredBack ? now : sender.sentAt;
  const stampedAt = Date.parse(updatedAt);
  const editedAt = Math.min(stampedAt, sentAt);
  return {
    deviceId,
    stampedAt,
    sequence: change.sequence ?? editedAt,
    madeAt: Math.max(0, now - (sentAt - editedAt)),
  };
}

/** A client may number each push's changes from 1, so the id alone does not make a retry. */
export function isRetryOf(past: SettledChange, change: SentChange, timing: Timing): boolean {
  return past.changeId === change.changeId && past.stampedAt === timing.stampedAt;
}

type Contest = {
  change: SentChange;
  timing: Timing;
  /** When the version on the server was made. */
  heldAt: number;
  /** The earlier changes to the same record. */
  history: readonly SettledChange[];
  now: number;
};

/** Last write wins. Clocks decide only between edits that knew nothing of each other. */
export function isLastWrite({ change, timing, heldAt, history, now }: Contest): boolean {
  if (change.offeredBack) return timing.madeAt > heldAt;

  const skewOf = ({ madeAt, sequence }: Timing) => madeAt - sequence;
  const ownEdits = history.filter(
    (past) =>
      past.deviceId === timing.deviceId &&
      (change.sequence !== undefined || Math.abs(skewOf(past) - skewOf(timing)) < SAME_CLOCK_MS),
  );
  if (ownEdits.some((own) => own.sequence > timing.sequence)) return false;

  const isHeld = (version: number) =>
    version <= heldAt &&
    version >= heldAt - TIDYING_MS &&
    !history.some(({ outcome, madeAt }) => outcome === 'applied' && madeAt > version);
  if (ownEdits.some((own) => own.outcome === 'applied' && isHeld(own.madeAt))) return true;
  if (change.basedOn && isHeld(Date.parse(change.basedOn))) return true;
  return timing.madeAt >= Math.min(heldAt, now);
}
