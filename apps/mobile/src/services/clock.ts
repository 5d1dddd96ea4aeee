import { dayInZone, instantInZone, timeInZone, type Day } from '@rotorbook/domain';
import { getCalendars } from 'expo-localization';

/** Asks the system, since Hermes keeps the zone that it started in until the app is restarted. */
export function deviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export const deviceDay = (instant: Date): Day => dayInZone(instant, deviceTimeZone());

/** `14:05`. */
export const deviceTime = (instant: Date): string => timeInZone(instant, deviceTimeZone());

/** The moment at which the device's clock reaches `hour` on `day`. */
export const deviceInstant = (day: Day, hour: number): Date =>
  instantInZone(day, hour, deviceTimeZone());
