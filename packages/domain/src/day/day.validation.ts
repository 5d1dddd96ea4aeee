import { z } from 'zod';

import { EARLIEST_DAY, LATEST_DAY, OUT_OF_RANGE_DAY } from './day.types';

export const daySchema = z.iso
  .date({ error: 'Enter a real date', abort: true })
  .refine((day) => day >= EARLIEST_DAY && day <= LATEST_DAY, OUT_OF_RANGE_DAY);

/** A moment in time, as `Date.prototype.toISOString` writes it. */
export const instantSchema = z.iso.datetime({ offset: true });
