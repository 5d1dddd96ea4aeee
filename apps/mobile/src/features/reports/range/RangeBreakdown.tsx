import { BREAKDOWNS, type Breakdown, type DayRange, type HoursSummary } from '@rotorbook/domain';
import { useState } from 'react';

import { Card } from '@/ui/Card';
import { Segments } from '@/ui/Segments';

import { BreakdownList } from '../BreakdownList';
import { BREAKDOWN_WORDS } from '../breakdowns';

type RangeBreakdownProps = { summary: HoursSummary; range: DayRange };

export function RangeBreakdown({ summary, range }: RangeBreakdownProps) {
  const [by, setBy] = useState<Breakdown>('aircraft');
  const options = BREAKDOWNS.map((value) => ({ value, label: BREAKDOWN_WORDS[value].label }));
  return (
    <Card role="group" aria-label="Breakdown for these dates">
      <Segments label="Break down by" options={options} value={by} onChange={setBy} />
      <BreakdownList key={by} summary={summary} by={by} range={range} />
    </Card>
  );
}
