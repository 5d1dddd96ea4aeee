import { formatDaysLeft, formatRange, type AssessedRequirement } from '@rotorbook/domain';
import { router } from 'expo-router';

import type { Action } from '@/ui/action';
import { Divider } from '@/ui/Divider';
import { Hero } from '@/ui/Hero';
import { SpaceBetween } from '@/ui/SpaceBetween';
import { Text } from '@/ui/Text';

import { MinimumList } from './MinimumList';

const SET_BIRTH_MONTH: Action = {
  label: 'Set birth month',
  icon: 'calendar-outline',
  onPress: () => router.push('/edit-profile'),
};

type MinimumsHeroProps = { minimums: readonly AssessedRequirement[] };

/** The open period's minimums. Yearly ones follow the semiannual, under dates of their own. */
export function MinimumsHero({ minimums }: MinimumsHeroProps) {
  const dated = minimums.filter(({ period }) => period !== null);
  const [first] = dated;
  const firstYearly = dated.find(({ requirement }) => requirement.span !== first?.requirement.span);
  const yearly = minimums.filter(
    ({ requirement }) => requirement.span === firstYearly?.requirement.span,
  );
  const needsBirthMonth = minimums.some(({ standing }) => standing === 'no_birth_month');

  return (
    <Hero
      role="group"
      aria-label="Minimums"
      eyebrow={first?.period ? formatRange(first.period) : 'This period'}
      corner={first && <Text weight="bold">{formatDaysLeft(first.daysLeft ?? 0)}</Text>}
      actions={needsBirthMonth ? [SET_BIRTH_MONTH] : undefined}
    >
      {needsBirthMonth && <Text tone="secondary">Your birth month sets its dates.</Text>}
      <MinimumList minimums={minimums.filter((item) => !yearly.includes(item))} />
      {firstYearly?.period && (
        <>
          <Divider />
          <SpaceBetween>
            <Text variant="badge">Year · {formatRange(firstYearly.period)}</Text>
            <Text variant="badge">{formatDaysLeft(firstYearly.daysLeft ?? 0)}</Text>
          </SpaceBetween>
          <MinimumList minimums={yearly} />
        </>
      )}
    </Hero>
  );
}
