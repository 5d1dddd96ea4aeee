import { formatHours } from '../hours/hours.format';
import { tenthsOf, totalTenths } from '../hours/hours.service';
import { type Tenths, TIME_FIELDS, type TimeField } from '../hours/hours.types';
import { MAX_FLIGHT_TENTHS } from '../hours/hours.validation';
import { enteredTenths, type HoursEntry, hoursEntryOf } from './hoursEntry.service';

/** `box` is where the message that it answers stands. */
type HoursRepair = { box: TimeField; label: string; repaired: HoursEntry };

function moveToSim(tenths: Tenths): HoursRepair | null {
  // Day 2.0 beside Sim 2.0 is one period written twice, so the two are never added.
  const sim = tenths.sim || totalTenths(tenths);
  const hasStrays = TIME_FIELDS.some((field) => field !== 'sim' && tenths[field] > 0);
  if (sim === 0 || !hasStrays) return null;
  return {
    box: 'sim',
    label: `Log ${formatHours(sim)} as sim`,
    repaired: hoursEntryOf(tenthsOf({ sim })),
  };
}

function raiseNight(entry: HoursEntry, { night, nvg, nvs }: Tenths): HoursRepair | null {
  if (Math.max(nvg, nvs) <= night || nvg + nvs > MAX_FLIGHT_TENTHS) return null;
  const typed = { ...entry.typed, night: formatHours(nvg + nvs) };
  return {
    box: nvg > night ? 'nvg' : 'nvs',
    label: `Set night to ${typed.night}`,
    repaired: { ...entry, typed },
  };
}

/** What the aviator most likely meant by hours that were refused. It is offered, never applied. */
export function hoursRepair(entry: HoursEntry, simulator = false): HoursRepair | null {
  if (entry.mode !== 'categories') return null;
  const tenths = enteredTenths(entry);
  return simulator ? moveToSim(tenths) : raiseNight(entry, tenths);
}
