import { formatHours, RECENT_DAYS } from '@rotorbook/domain';
import type { ComponentProps } from 'react';

import { Hero } from '@/ui/Hero';

import { StatusCounts } from './StatusCounts';

type Props = ComponentProps<typeof StatusCounts> & {
  recentTenths: number;
  /** What the counts have been narrowed to, if anything. */
  scope?: string;
};

export function ReadinessHero({ recentTenths, scope, ...counts }: Props) {
  const label = `${scope ? 'Whole unit,' : 'Flown in the'} last ${RECENT_DAYS} days`;
  return (
    <Hero
      label="Readiness"
      eyebrow={scope}
      figures={[{ value: formatHours(recentTenths), unit: 'h', label }]}
    >
      <StatusCounts {...counts} />
    </Hero>
  );
}
