import { dayInZone, instantInZone, timeInZone, type Day } from '@rotorbook/domain';
import { getCalendars } from 'expo-localization';

/** Asks the system, since Hermes keeps the zone that it started in until the app is restarted. */
export function deviceTimeZone(): string {
  const zone = getCalendars()[0].timeZone;
  return zone && isKnownZone(zone) ? zone : Intl.DateTimeFormat().resolvedOptions().timeZone;
}

// The system can give a name that the engine refuses, such as `GMT+09:00`.
function isKnownZone(zone: string): boolean {
  try {
    dayInZone(new Date(), zone);
    return true;
  } catch {
    return false;
  }
}

export const deviceDay = (instant: Date): Day => dayInZone(instant, deviceTimeZone());

/** `14:05`. */
export const deviceTime = (instant: Date): string => timeInZone(instant, deviceTimeZone());

/** The moment at which the device's clock reaches `hour` on `day`. */
export const deviceInstant = (day: Day, hour: number): Date =>
  instantInZone(day, hour, deviceTimeZone());
