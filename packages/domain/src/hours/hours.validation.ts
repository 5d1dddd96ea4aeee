import { z } from 'zod';

import { formatHours, readHours } from './hours.format';
import { CATEGORY_LABELS, MAX_FLIGHT_TENTHS, type Tenths, type TimeField } from './hours.types';

export { MAX_FLIGHT_TENTHS };

export type HoursProblem = { field: TimeField; message: string };

export function tenthsAmount(label: string, maxTenths: number) {
  const range = `${label} hours must be between 0 and ${formatHours(maxTenths)}`;
  return z.int(`${label} hours must be in steps of 0.1`).min(0, range).max(maxTenths, range);
}

/** The seven fields, each zero when left out, held to the rules that `problemsOf` finds. */
export function tenthsSchema(maxTenths: number, problemsOf: (tenths: Tenths) => HoursProblem[]) {
  const amount = (field: TimeField) => tenthsAmount(CATEGORY_LABELS[field], maxTenths).default(0);
  return z
    .object({
      day: amount('day'),
      night: amount('night'),
      weather: amount('weather'),
      hood: amount('hood'),
      nvg: amount('nvg'),
      nvs: amount('nvs'),
      sim: amount('sim'),
    })
    .superRefine((tenths, context) => {
      for (const { field, message } of problemsOf(tenths)) {
        context.addIssue({ code: 'custom', path: [field], message });
      }
    });
}

/** A part may not exceed its whole. This holds for one flight and for a career's totals alike. */
export function nestingProblems(tenths: Tenths): HoursProblem[] {
  const problems: HoursProblem[] = [];
  const keepWithin = (field: TimeField, whole: number, wholeName: string) => {
    if (tenths[field] <= whole) return;
    problems.push({ field, message: `${CATEGORY_LABELS[field]} cannot exceed ${wholeName} hours` });
  };
  keepWithin('nvg', tenths.night, 'night');
  keepWithin('nvs', tenths.night, 'night');
  keepWithin('hood', tenths.day + tenths.night, 'day + night');
  keepWithin('weather', tenths.day + tenths.night, 'day + night');
  return problems;
}

export function flightHoursProblems(tenths: Tenths): HoursProblem[] {
  const { day, night, weather, hood, nvg, nvs, sim } = tenths;
  const hasOtherHours = day + night + weather + hood + nvg + nvs > 0;
  if (sim > 0) {
    return hasOtherHours ? [{ field: 'sim', message: 'Sim flights may carry only sim hours' }] : [];
  }
  if (!hasOtherHours) return [{ field: 'day', message: 'Enter the hours flown' }];

  const problems = nestingProblems(tenths);
  if (day > 0 && night > 0 && day + night > MAX_FLIGHT_TENTHS) {
    problems.push({ field: 'night', message: 'Day + night cannot exceed 24 hours' });
  }
  return problems;
}

/** Hours as a person types them, turned into tenths. Nothing is rounded silently. */
export const typedHoursSchema = z.string().transform((text, context) => {
  const reading = readHours(text);
  if (reading?.exact) return reading.tenths;
  context.addIssue({
    code: 'custom',
    message: reading
      ? `Hours go in tenths: try ${formatHours(reading.tenths)}`
      : 'Type hours as 1.5 or 1:30',
  });
  return z.NEVER;
});
