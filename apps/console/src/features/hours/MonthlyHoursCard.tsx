import {
  CATEGORY_LABELS,
  formatMonth,
  UNIT_HOUR_CATEGORIES,
  type UnitHours,
} from '@rotorbook/domain';

import { Card } from '@/ui/Card';
import { ChipSelect } from '@/ui/ChipSelect';
import { Segments } from '@/ui/Segments';

import { MonthlyChart } from './MonthlyChart';
import { MONTH_SPANS, useHoursChoices } from './useHoursChoices';

const CATEGORIES = UNIT_HOUR_CATEGORIES.map((value) => ({
  value,
  label: `${CATEGORY_LABELS[value]} hours`,
}));
const SPANS = MONTH_SPANS.map((months) => ({ value: String(months), label: `${months} months` }));

type Props = { hours: UnitHours };

export function MonthlyHoursCard({ hours: { range, category, aircraft } }: Props) {
  const { query, setMonths, setCategory } = useHoursChoices();
  return (
    <Card
      title={`${CATEGORY_LABELS[category]} hours by month`}
      note={`${formatMonth(range.start)} to ${formatMonth(range.end)}`}
      actions={
        <>
          <ChipSelect
            label="Category"
            value={query.category}
            choices={CATEGORIES}
            onChange={setCategory}
          />
          <Segments
            label="Months shown"
            value={String(query.months)}
            choices={SPANS}
            onChange={setMonths}
          />
        </>
      }
    >
      <MonthlyChart range={range} aircraft={aircraft} />
    </Card>
  );
}
