import { instantInZone, localDay, type Day } from '@rotorbook/domain';

// A browser's `Date` follows the system's zone, and is much quicker to start than `Intl`.

export const deviceTimeZone = (): string => Intl.DateTimeFormat().resolvedOptions().timeZone;

export const deviceDay = (instant: Date): Day => localDay(instant);

export const deviceTime = (instant: Date): string => instant.toTimeString().slice(0, 5);

export const deviceInstant = (day: Day, hour: number): Date =>
  instantInZone(day, hour, deviceTimeZone());
