import { dutyTimeKind } from '../broughtForward/broughtForward.service';
import type { BroughtForward } from '../broughtForward/broughtForward.validation';
import { MISSIONS } from '../flight/flight.choices';
import { largestFirst } from './totals.service';
import type { BreakdownRow, CarriedEntry } from './totals.types';

type Claim = Pick<BreakdownRow, 'key' | 'label' | 'flights' | 'aircraft' | 'sim'>;

const identityOf = ({ key }: Claim) => key?.toLowerCase();

function statedClaims(entry: BroughtForward, by: 'duty' | 'mission'): Claim[] {
  const claim = (key: string, kind: 'aircraft' | 'sim', tenths: number | null): Claim[] =>
    tenths === null ? [] : [{ key, label: key, flights: 0, aircraft: 0, sim: 0, [kind]: tenths }];
  if (by === 'duty') {
    const kind = dutyTimeKind(entry.tenths);
    return entry.duties.flatMap((duty) => claim(duty.dutyPosition, kind, duty.tenths));
  }
  return [
    ...claim(MISSIONS.C, 'aircraft', entry.combatTenths),
    ...claim(MISSIONS.D, 'aircraft', entry.imminentDangerTenths),
  ];
}

/**
 * Shares out an entry's hours by duty or mission: first as the entry states them, then as the
 * flights that it covers were logged, and the rest as "Not itemized". The shares never pass the
 * entry's own totals, even where the logged flights do.
 */
export function itemize(
  { entry, totals, covered }: CarriedEntry,
  by: 'duty' | 'mission',
): BreakdownRow[] {
  const stated = statedClaims(entry, by);
  const statedKind = by === 'duty' ? dutyTimeKind(entry.tenths) : 'aircraft';
  const logged = covered[by].map((row) =>
    stated.some((claim) => identityOf(claim) === identityOf(row))
      ? { ...row, [statedKind]: 0 }
      : row,
  );
  const rest: Claim = { ...totals, key: null, label: 'Not itemized', flights: 0 };

  const left = { aircraft: totals.aircraft, sim: totals.sim };
  return [...stated, ...logged, rest].map(({ key, label, flights, ...claim }) => {
    const aircraft = Math.min(claim.aircraft, left.aircraft);
    const sim = Math.min(claim.sim, left.sim);
    left.aircraft -= aircraft;
    left.sim -= sim;
    const total = aircraft + sim;
    return { key, label, flights, aircraft, sim, total, broughtForward: total };
  });
}

const ROW_FIGURES = ['flights', 'aircraft', 'sim', 'total', 'broughtForward'] as const;

/** One row for each key, largest first and "Not itemized" last, without the empty ones. */
export function joinRows(rows: readonly BreakdownRow[]): BreakdownRow[] {
  const joined = new Map<string | undefined, BreakdownRow>();
  for (const row of rows) {
    const { key, label } = row;
    const empty = { key, label, flights: 0, aircraft: 0, sim: 0, total: 0, broughtForward: 0 };
    const sum = joined.get(identityOf(row)) ?? empty;
    for (const figure of ROW_FIGURES) sum[figure] += row[figure];
    joined.set(identityOf(row), sum);
  }
  return [...joined.values()]
    .filter((row) => row.total > 0 || row.flights > 0)
    .sort((a, b) => Number(a.key === null) - Number(b.key === null) || largestFirst(a, b));
}
