import { STATUS_LABELS, type AssessedRequirement } from '@rotorbook/domain';

import { Column } from '@/ui/Column';
import { Hero } from '@/ui/Hero';
import { Text } from '@/ui/Text';

import { chooseTemplate } from './newRequirement';
import { StatusLine } from './StatusLine';

type NextUpHeroProps = { item: AssessedRequirement };

/** Leads the dashboard of an aviator who tracks no minimum: what runs out first. */
export function NextUpHero({ item: { status, title, advice } }: NextUpHeroProps) {
  return (
    <Hero
      eyebrow={status === 'red' ? 'Most urgent' : 'Runs out next'}
      corner={<StatusLine status={status} label={STATUS_LABELS[status]} />}
      actions={[
        {
          label: 'Add a semiannual minimum',
          icon: 'add',
          onPress: () => chooseTemplate('semiannual_min'),
        },
      ]}
    >
      <Column gap="none">
        <Text variant="title">{title}</Text>
        <Text tone="secondary">{advice}</Text>
      </Column>
    </Hero>
  );
}
