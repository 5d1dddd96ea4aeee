import {
  countOf,
  formatHours,
  type Breakdown,
  type BreakdownRow,
  type DayRange,
  type HoursSummary,
} from '@rotorbook/domain';
import { useState } from 'react';

import { TextLink } from '@/ui/TextLink';

import { keysFilter } from './breakdowns';
import { ShareRow } from './ShareRow';
import { useOpenFigure } from './useOpenFigure';

// Missions are free text, so an imported logbook can hold thousands of them.
const FIRST_ROWS = 10;
const MORE_ROWS = 50;

type BreakdownListProps = { summary: HoursSummary; by: Breakdown; range?: DayRange };

function noteOn({ flights, aircraft, sim, total, broughtForward }: BreakdownRow): string {
  const parts = [
    flights > 0 && countOf(flights, 'flight'),
    sim > 0 && aircraft === 0 && 'simulator',
    sim > 0 && aircraft > 0 && `${formatHours(aircraft)} aircraft + ${formatHours(sim)} sim`,
    broughtForward === total && 'brought forward',
    broughtForward > 0 &&
      broughtForward < total &&
      `${formatHours(broughtForward)} of it brought forward`,
  ];
  return parts.filter(Boolean).join(' · ');
}

export function BreakdownList({ summary, by, range }: BreakdownListProps) {
  const openFigure = useOpenFigure(range);
  const [shown, setShown] = useState(FIRST_ROWS);
  const hidden = summary[by].length - shown;
  const opener = ({ key, label, flights }: BreakdownRow) =>
    key !== null && flights > 0 ? () => openFigure(label, keysFilter(by, [key])) : undefined;
  return (
    <>
      {summary[by].slice(0, shown).map((row) => (
        <ShareRow
          key={JSON.stringify(row.key)}
          label={row.label}
          note={noteOn(row)}
          tenths={row.total}
          sim={row.sim}
          whole={summary.totals.total}
          onPress={opener(row)}
        />
      ))}
      {hidden > 0 && (
        <TextLink
          label={`Show ${Math.min(hidden, MORE_ROWS)} more`}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </>
  );
}
