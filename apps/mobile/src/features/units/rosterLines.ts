import {
  aviatorStatusLabel,
  describeLastSync,
  describeMostUrgent,
  describeShortfall,
  isSyncStale,
  type RosterAviator,
  rosterStatus,
  type Shortfall,
  shortfallsOf,
  sortRoster,
} from '@rotorbook/domain';

/** A card in either list. */
export type RosterLine = Omit<Shortfall, 'item'> & { detail: string };

export function lastSyncLine(aviator: RosterAviator): string {
  return `Last sync: ${describeLastSync(aviator).toLowerCase()}`;
}

function withStaleness(detail: string, aviator: RosterAviator): string {
  return isSyncStale(aviator) ? `${detail}\n${lastSyncLine(aviator)}` : detail;
}

export function aviatorLines(aviators: readonly RosterAviator[]): RosterLine[] {
  return sortRoster(aviators, 'status').map((aviator) => {
    const status = rosterStatus(aviator);
    const detail = withStaleness(describeMostUrgent(aviator), aviator);
    return { key: aviator.userId, aviator, status, badge: aviatorStatusLabel(aviator), detail };
  });
}

export function shortfallLines(
  aviators: readonly RosterAviator[],
  daysAhead: number,
): RosterLine[] {
  return shortfallsOf(aviators, daysAhead).map(({ item, ...line }) => ({
    ...line,
    detail: withStaleness(describeShortfall(item), line.aviator),
  }));
}
