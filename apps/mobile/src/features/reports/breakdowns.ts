import type { Breakdown, DayRange, FlightFilter } from '@rotorbook/domain';

export const BREAKDOWN_WORDS: Record<Breakdown, { label: string; title: string }> = {
  aircraft: { label: 'Aircraft', title: 'By aircraft' },
  duty: { label: 'Duty', title: 'By duty position' },
  mission: { label: 'Mission', title: 'By mission' },
};

const FILTER_PARTS = { aircraft: 'aircraftIds', duty: 'duties', mission: 'missions' } as const;

export function keysFilter(by: Breakdown, keys: readonly string[]): FlightFilter {
  return { [FILTER_PARTS[by]]: keys };
}

export function datesOf({ start, end }: DayRange) {
  return { from: start, to: end };
}
