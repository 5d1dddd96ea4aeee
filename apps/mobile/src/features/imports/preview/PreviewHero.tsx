import {
  countOf,
  formatCount,
  formatHours,
  tenthsFlown,
  type ImportFlight,
  type ImportPreview,
} from '@rotorbook/domain';

import { Hero } from '@/ui/Hero';

import { Tallies } from '../Tallies';
import { ROW_VIEWS } from './rowViews';

type PreviewHeroProps = { preview: ImportPreview; ticked: readonly ImportFlight[] };

function talliesOf({ rows, balance, sources }: ImportPreview) {
  const fresh = rows.filter((row) => row.status === 'new').length;
  const errors = rows.filter(ROW_VIEWS.Errors).length;
  const noErrors = sources.some((source) => source.problem) ? 'in what was read' : 'all read';
  return [
    { count: `${formatCount(fresh)} new`, note: `${formatHours(balance.new)} h` },
    {
      count: countOf(rows.filter(ROW_VIEWS.Duplicates).length, 'duplicate'),
      note: `${formatHours(balance.duplicate)} h`,
    },
    {
      count: countOf(errors, 'error'),
      note: errors > 0 ? 'left out' : noErrors,
      failed: errors > 0,
    },
  ];
}

export function PreviewHero({ preview, ticked }: PreviewHeroProps) {
  return (
    <Hero
      eyebrow="Nothing is saved yet"
      figure={formatHours(tenthsFlown(ticked))}
      unit={`hours in ${countOf(ticked.length, 'flight')}`}
    >
      <Tallies tallies={talliesOf(preview)} />
    </Hero>
  );
}
