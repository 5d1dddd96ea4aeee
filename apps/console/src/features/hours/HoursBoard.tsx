import {
  CATEGORY_LABELS,
  formatHours,
  formatMonth,
  monthsOf,
  sumOfTenths,
  type UnitHours,
} from '@rotorbook/domain';

import { Card } from '@/ui/Card';
import { Hero } from '@/ui/Hero';

import { AviatorHoursTable } from './AviatorHoursTable';
import { MonthlyHoursCard } from './MonthlyHoursCard';

type Props = { hours: UnitHours };

export function HoursBoard({ hours }: Props) {
  const { range, aircraft, category } = hours;
  const monthly = monthsOf(range).map((_, month) =>
    sumOfTenths(aircraft.map((each) => each.monthlyTenths[month] ?? 0)),
  );
  const fullMonths = monthly.slice(0, -1);
  const figure = (tenths: number, label: string) => ({
    value: formatHours(Math.round(tenths)),
    unit: 'h',
    label,
  });
  return (
    <>
      <Hero
        label="Summary"
        figures={[
          figure(
            sumOfTenths(monthly),
            `${CATEGORY_LABELS[category]} hours in ${monthly.length} months`,
          ),
          figure(sumOfTenths(fullMonths) / fullMonths.length, 'In an average full month'),
          figure(monthly.at(-1) ?? 0, `So far in ${formatMonth(range.end)}`),
        ]}
      />
      <MonthlyHoursCard hours={hours} />
      <Card title="By aviator" note="Open an aviator to see their progress against their minimums">
        <AviatorHoursTable hours={hours} />
      </Card>
    </>
  );
}
