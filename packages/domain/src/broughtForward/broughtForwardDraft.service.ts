import { DUTY_POSITIONS } from '../flight/flight.choices';
import { formatHours } from '../hours/hours.format';
import { tenthsOf } from '../hours/hours.service';
import type { Tenths } from '../hours/hours.types';
import { formatCount } from '../text/text.format';
import {
  CARRIED_COUNTS,
  CARRIED_TIMES,
  MODE_BOXES,
  TOTAL_BOXES,
  type EntryMode,
} from './broughtForward.choices';
import type { BroughtForwardFields } from './broughtForward.validation';
import { optionalTotal, type BroughtForwardDraft } from './broughtForwardDraft.validation';
import { workOutTotals, type TypedTotals } from './typedTotals.service';

type DraftHours = BroughtForwardDraft['hours'];

function textsOf<Key extends string>(
  keys: readonly Key[],
  figures: Partial<Record<Key, number | null>> = {},
  format = formatHours,
) {
  const text = (figure?: number | null) => (typeof figure === 'number' ? format(figure) : '');
  return Object.fromEntries(keys.map((key) => [key, text(figures[key])])) as Record<Key, string>;
}

/** Day is left to be worked out, so that a new total needs no other change. */
function draftHoursOf(mode: EntryMode, tenths: Tenths): DraftHours {
  const { day, D, ...figures } = workOutTotals('category', tenths).figures;
  const filled = Object.entries(figures).filter(
    ([box, amount]) => amount > 0 || (box === 'night' && figures.total > 0),
  );
  return { mode, boxes: textsOf(TOTAL_BOXES, Object.fromEntries(filled)) };
}

export function broughtForwardDraftOf(entry: Partial<BroughtForwardFields>): BroughtForwardDraft {
  const stated = new Map(
    entry.duties?.map((duty) => [duty.dutyPosition, formatHours(duty.tenths)]),
  );
  return {
    aircraftId: entry.aircraftId ?? '',
    asOf: entry.asOf ?? '',
    hours: draftHoursOf('category', tenthsOf(entry.tenths)),
    duties: [...new Set([...DUTY_POSITIONS, ...stated.keys()])].map((dutyPosition) => ({
      dutyPosition,
      tenths: stated.get(dutyPosition) ?? '',
    })),
    ...textsOf(['combatTenths', 'imminentDangerTenths'], entry),
    civilTenths: textsOf(CARRIED_TIMES, entry.civilTenths),
    civilCounts: textsOf(CARRIED_COUNTS, entry.civilCounts, formatCount),
  };
}

/** The hours so far, with whatever cannot be read yet as blank. */
export function workOutDraftHours({ mode, boxes }: DraftHours) {
  const typed: TypedTotals = {};
  for (const box of MODE_BOXES[mode]) {
    typed[box] = optionalTotal.safeParse(boxes[box]).data ?? undefined;
  }
  return workOutTotals(mode, typed);
}

/** The same hours in the other mode's boxes. Those that both modes have stay as typed. */
export function inEntryMode(hours: DraftHours, mode: EntryMode): DraftHours {
  if (mode === hours.mode) return hours;
  const { boxes } = draftHoursOf(mode, workOutDraftHours(hours).tenths);
  for (const box of MODE_BOXES[hours.mode]) boxes[box] = hours.boxes[box] || boxes[box];
  return { mode, boxes };
}
