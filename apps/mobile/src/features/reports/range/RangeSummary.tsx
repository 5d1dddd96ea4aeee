import {
  BREAKDOWNS,
  flightsDuring,
  formatDay,
  formatMonth,
  monthRange,
  summarizeFlights,
  type Breakdown,
  type Day,
  type DayRange,
  type HoursSummary,
  type Logbook,
} from '@rotorbook/domain';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import { AfterFirstPaint } from '@/ui/AfterFirstPaint';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/Column';
import { EmptyView } from '@/ui/EmptyView';
import { Segments } from '@/ui/Segments';
import { SideBySide } from '@/ui/SideBySide';

import { BreakdownList } from '../BreakdownList';
import { BREAKDOWN_WORDS } from '../breakdowns';
import { CalendarCard } from '../calendar/CalendarCard';
import { TrendCard } from '../trend/TrendCard';
import { RangeControls } from './RangeControls';
import { RangeFigures } from './RangeFigures';
import { useReportRange } from './useReportRange';

type RangeSummaryProps = { logbook: Logbook; lastFlown: Day };

/** A month, a semiannual period, a year or any other dates, summed up. */
export function RangeSummary({ logbook, lastFlown }: RangeSummaryProps) {
  const router = useRouter();
  const view = useReportRange(logbook);
  const { range, show } = view;
  const flights = range ? flightsDuring(logbook.flights, range) : [];
  const summary = summarizeFlights(flights, logbook.aircraft);
  const openMonth = (dayOrMonth: string) => show('month', monthRange(dayOrMonth));
  return (
    <>
      <RangeControls {...view} />
      {range ? (
        <SideBySide>
          <Column>
            <TrendCard logbook={logbook} range={range} />
            <AfterFirstPaint>
              {flights.length > 0 && <RangeFigures totals={summary.totals} range={range} />}
            </AfterFirstPaint>
          </Column>
          {flights.length > 0 ? (
            <AfterFirstPaint>
              <CalendarCard flights={flights} range={range} onOpenMonth={openMonth} />
              <RangeBreakdown summary={summary} range={range} />
            </AfterFirstPaint>
          ) : (
            <EmptyView
              icon="calendar-outline"
              title="No flights on these dates"
              message={`You last flew on ${formatDay(lastFlown)}.`}
              actions={[
                { label: `Show ${formatMonth(lastFlown)}`, onPress: () => openMonth(lastFlown) },
              ]}
            />
          )}
        </SideBySide>
      ) : (
        <EmptyView
          icon="calendar-outline"
          title="Periods need your birth month"
          message="Your first semiannual period starts in the month after it."
          actions={[{ label: 'Set birth month', onPress: () => router.push('/edit-profile') }]}
        />
      )}
    </>
  );
}

type RangeBreakdownProps = { summary: HoursSummary; range: DayRange };

function RangeBreakdown({ summary, range }: RangeBreakdownProps) {
  const [by, setBy] = useState<Breakdown>('aircraft');
  const options = BREAKDOWNS.map((value) => ({ value, label: BREAKDOWN_WORDS[value].label }));
  return (
    <Card role="group" aria-label="Breakdown for these dates">
      <Segments label="Break down by" options={options} value={by} onChange={setBy} />
      <BreakdownList key={by} summary={summary} by={by} range={range} />
    </Card>
  );
}
