import { dutyTimeKind } from '../broughtForward/broughtForward.service';
import type { BroughtForward } from '../broughtForward/broughtForward.validation';
import { MISSIONS } from '../flight/flight.choices';
import { largestFirst } from './totals.service';
import type { BreakdownRow, CarriedEntry } from './totals.types';

type Claim = Pick<BreakdownRow, 'key' | 'label' | 'aircraft' | 'sim'>;

const identityOf = ({ key }: Claim) => key?.toLowerCase();

function statedClaims(entry: BroughtForward, by: 'duty' | 'mission'): Claim[] {
  const claim = (key: string, kind: 'aircraft' | 'sim', tenths: number | null): Claim[] =>
    tenths === null ? [] : [{ key, label: key, aircraft: 0, sim: 0, [kind]: tenths }];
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
 * Shares out by duty or mission the hours that an entry has beyond its logged flights: to each what
 * the entry states above what was logged, as far as they go, and the rest to "Not itemized".
 */
export function itemizeUnlogged(
  { entry, covered, unlogged }: CarriedEntry,
  by: 'duty' | 'mission',
): BreakdownRow[] {
  const logged = new Map(covered[by].map((row) => [identityOf(row), row]));
  const rest: Claim = { ...unlogged, key: null, label: 'Not itemized' };
  const left = { aircraft: unlogged.aircraft, sim: unlogged.sim };

  return [...statedClaims(entry, by), rest].map((claim) => {
    const take = (kind: 'aircraft' | 'sim') => {
      const beyond = claim[kind] - (logged.get(identityOf(claim))?.[kind] ?? 0);
      const share = Math.min(Math.max(0, beyond), left[kind]);
      left[kind] -= share;
      return share;
    };
    const { key, label } = claim;
    const [aircraft, sim] = [take('aircraft'), take('sim')];
    const total = aircraft + sim;
    return { key, label, flights: 0, aircraft, sim, total, broughtForward: total };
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
