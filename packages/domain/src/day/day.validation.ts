import { z } from 'zod';

export const EARLIEST_DAY = '1940-01-01';
export const LATEST_DAY = '2199-12-31';

export const daySchema = z.iso
  .date({ error: 'Enter a real date', abort: true })
  .refine((day) => day >= EARLIEST_DAY && day <= LATEST_DAY, 'Enter a date from 1940 to 2199');

/** A moment in time, as `Date.prototype.toISOString` writes it. */
export const instantSchema = z.iso.datetime({ offset: true });
