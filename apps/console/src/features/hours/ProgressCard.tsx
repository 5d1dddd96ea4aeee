import { type AviatorDetail, formatHours, formatRange, progressPoints } from '@rotorbook/domain';
import { trendingUpOutline } from 'ionicons/icons';
import { lazy } from 'react';

import { useAddressText } from '@/store/useAddress';
import { Card } from '@/ui/Card';
import { ChipSelect } from '@/ui/ChipSelect';
import { EmptyView } from '@/ui/EmptyView';

import { Chart } from './Chart';
import { PROGRESS_COLORS } from './chartStyle';

const ProgressPlot = lazy(async () => ({ default: (await import('./ProgressPlot')).ProgressPlot }));

const TITLE = 'Progress against the minimum';

type Props = { aviator: AviatorDetail };

export function ProgressCard({ aviator: { items, leadingItemId, day } }: Props) {
  const [chosenId, choose] = useAddressText('minimum');
  const minimums = items.filter(({ period }) => period?.measure === 'hours');
  const withId = (wanted: string | null) => minimums.find(({ id }) => id === wanted);
  const item = withId(chosenId) ?? withId(leadingItemId);
  if (!item?.period) {
    return (
      <Card title={TITLE}>
        <EmptyView
          icon={trendingUpOutline}
          title="No minimum to measure"
          line="The aviator sets their birth month and minimums in the app."
        />
      </Card>
    );
  }

  const { period } = item;
  const choices = minimums.map(({ id, title }) => ({ value: id, label: title }));
  return (
    <Card
      title={TITLE}
      note={`${item.title} · ${formatRange(period)}`}
      actions={
        choices.length > 1 && (
          <ChipSelect label="Minimum" value={item.id} choices={choices} onChange={choose} />
        )
      }
    >
      <Chart
        legend={[
          { label: `Logged ${formatHours(period.loggedTenths)}`, color: PROGRESS_COLORS.logged },
          {
            label: `Even pace ${formatHours(period.paceTenths)}`,
            color: PROGRESS_COLORS.pace,
            line: 'dashed',
          },
          {
            label: `Minimum ${formatHours(period.minTenths)}`,
            color: PROGRESS_COLORS.minimum,
            line: 'solid',
          },
        ]}
      >
        <ProgressPlot
          label={`${item.title}, running total`}
          points={progressPoints(period, item.monthlyTenths, day)}
        />
      </Chart>
    </Card>
  );
}
