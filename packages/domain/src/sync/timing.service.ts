import type { FieldWrite, SettledChange } from './sync.types';
import type { SentChange } from './sync.validation';

/** Clocks that agree this closely are taken for one clock seen through different delays. */
const SAME_CLOCK_MS = 30_000;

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

export type Ranking = ReturnType<typeof rankChange>;

/** Sets a change against earlier writes to its record. Clocks decide only between edits made apart. */
export function rankChange(
  { sequence, basedOn, offeredBack }: SentChange,
  timing: Timing,
  { history, now }: { history: readonly SettledChange[]; now: number },
) {
  const skewOf = (edit: Timing) => edit.madeAt - edit.sequence;
  const ownEdits = history.filter(
    (past) =>
      past.deviceId === timing.deviceId &&
      (sequence !== undefined || Math.abs(skewOf(past) - skewOf(timing)) < SAME_CLOCK_MS),
  );

  return {
    madeAt: timing.madeAt,

    /** `apart` means that neither edit knew of the other. */
    against([madeAt, version]: FieldWrite): { wins: boolean; apart: boolean } {
      if (offeredBack) return { wins: timing.madeAt > version, apart: false };
      const own = ownEdits.find((past) => (past.version ?? past.madeAt) === version);
      if (own) return { wins: timing.sequence >= own.sequence, apart: false };
      if (version <= (basedOn ? Date.parse(basedOn) : 0)) return { wins: true, apart: false };
      const wins = timing.madeAt >= Math.min(madeAt, now);
      // A client that names no base is taken to have seen whatever came before its edit.
      return { wins, apart: !wins || basedOn !== undefined };
    },

    precedesAnother: () =>
      history.some((past) =>
        ownEdits.includes(past) ? past.sequence > timing.sequence : past.madeAt > timing.madeAt,
      ),

    followsOwnEditAt: (madeAt: number) =>
      ownEdits.some((past) => past.madeAt === madeAt && past.sequence < timing.sequence),
  };
}
