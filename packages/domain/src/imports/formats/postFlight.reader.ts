import { z } from 'zod';

import { isSimulatorModel } from '../../aircraft/aircraft.service';
import { MISSIONS } from '../../flight/flight.choices';
import { isYes } from '../cells/cells.reader';
import type { ImportEntry } from '../imports.types';

const text = z.union([z.string(), z.number()]).nullish();
const breakdownSchema = z.array(z.object({ mode: text, duration: text, seat_position: text }));

function readBreakdown(json = '') {
  try {
    return breakdownSchema.parse(JSON.parse(json || '[]'));
  } catch {
    return null;
  }
}

/** PostFlight keeps a flight's slices and destinations as JSON inside a cell. */
export function tidyPostFlight(entry: ImportEntry): void {
  const { cells } = entry;
  if (/^(custom)?$/i.test(cells.aircraft ?? '')) cells.aircraft = cells.typeCode;
  cells.typeCode = '';
  cells.to &&= cells.to.replace(/[[\]",\s]+/g, ' ').trim();
  if (cells.mission?.toUpperCase() === 'MTF') cells.mission = MISSIONS.F;

  const breakdown = readBreakdown(cells.breakdown);
  if (!breakdown) {
    entry.problem ??= 'The slices under hour_breakdown cannot be read.';
  } else if (breakdown.length > 0) {
    cells.blockHours = cells.total;
    entry.slices = breakdown.map(({ mode, duration, seat_position: seat }) => ({
      duty: cells.duty ?? '',
      condition: String(mode ?? ''),
      hours: String(duration ?? ''),
      seat: String(seat ?? ''),
    }));
  } else if (!isYes(cells.inSimulator) && !isSimulatorModel(cells.aircraft ?? '')) {
    entry.warnings = ['The row has a total and no slices, so all of it is counted as day.'];
  }
}
