import { formatHours } from '../hours/hours.format';
import { tenthsOf, totalTenths } from '../hours/hours.service';
import { MAX_FLIGHT_TENTHS, type Tenths, TIME_FIELDS, type TimeField } from '../hours/hours.types';
import { enteredHours, type HoursEntry, hoursEntryOf } from './hoursEntry.service';

/** What the aviator may have meant by their hours. It is offered, and never applied unasked. */
type HoursRepair = { label: string; repaired: HoursEntry };

/** `box` is where the message that it answers stands. */
type BoxRepair = HoursRepair & { box: TimeField };

function logAllAs(field: TimeField, tenths: number): HoursRepair {
  return {
    label: `Log ${formatHours(tenths)} as ${field}`,
    repaired: hoursEntryOf({ tenths: tenthsOf({ [field]: tenths }), slices: [] }),
  };
}

function moveToSim(tenths: Tenths): BoxRepair | null {
  // Day 2.0 beside Sim 2.0 is one period written twice, so the two are never added.
  const sim = tenths.sim || totalTenths(tenths);
  const hasStrays = TIME_FIELDS.some((field) => field !== 'sim' && tenths[field] > 0);
  return sim > 0 && hasStrays ? { box: 'sim', ...logAllAs('sim', sim) } : null;
}

function raiseNight(entry: HoursEntry, { night, nvg, nvs }: Tenths): BoxRepair | null {
  if (Math.max(nvg, nvs) <= night || nvg + nvs > MAX_FLIGHT_TENTHS) return null;
  const typed = { ...entry.typed, night: formatHours(nvg + nvs) };
  return {
    box: nvg > night ? 'nvg' : 'nvs',
    label: `Set night to ${typed.night}`,
    repaired: { ...entry, typed },
  };
}

/** The likeliest way out for hours that were refused. */
export function hoursRepair(entry: HoursEntry, simulator = false): BoxRepair | null {
  if (entry.mode !== 'categories') return null;
  const { tenths } = enteredHours(entry);
  return simulator ? moveToSim(tenths) : raiseNight(entry, tenths);
}

/** Asks about hours that were typed for a simulator and now stand in a real aircraft. */
export function simQuestion(
  entry: HoursEntry,
): { question: string; answers: HoursRepair[] } | null {
  const sim = entry.simInDoubt ? enteredHours(entry).tenths.sim : 0;
  if (sim === 0) return null;
  const answered = { ...entry, simInDoubt: false };
  const asFlown =
    entry.mode === 'categories'
      ? [logAllAs('day', sim), logAllAs('night', sim)]
      : [{ label: `Log ${formatHours(sim)} as flown`, repaired: { ...answered, asSim: false } }];
  return {
    question: `You typed ${formatHours(sim)} for a simulator. Was it flown in this aircraft?`,
    answers: [...asFlown, { label: 'Keep as sim', repaired: answered }],
  };
}
