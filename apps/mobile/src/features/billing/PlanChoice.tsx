import { failedWith } from '@rotorbook/client';
import {
  annualSavingPercent,
  type Plan,
  PURCHASES_UNAVAILABLE,
  renewalTerms,
} from '@rotorbook/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { setPreferences, usePreferences } from '@/store/preferenceStore';
import { Button } from '@/ui/Button';
import { Caption } from '@/ui/Caption';
import { Column } from '@/ui/Column';
import { Notice } from '@/ui/Notice';
import { Skeleton } from '@/ui/Skeleton';

import { PlanOption } from './PlanOption';

type PlanChoiceProps = {
  query: UseQueryResult<Plan[]>;
  buying: boolean;
  onBuy: (planId: string) => void;
};

export function PlanChoice({ query, buying, onBuy }: PlanChoiceProps) {
  const { data: plans, error, refetch } = query;
  const chosenPeriod = usePreferences((preferences) => preferences.planPeriod);

  if (!plans && error) {
    const title = failedWith(error, 'offline') ? 'You are offline' : 'Plans could not be loaded';
    return (
      <Notice
        tone="grey"
        icon="cloud-offline-outline"
        title={title}
        message={error.message}
        action={{ label: 'Try again', onPress: refetch }}
      />
    );
  }
  if (!plans) return <Skeleton label="Loading plans" count={2} />;

  const chosen = plans.find(({ period }) => period === chosenPeriod) ?? plans[0];
  if (!chosen)
    return (
      <Notice tone="grey" title={PURCHASES_UNAVAILABLE} message="Ask whoever runs it for access." />
    );

  return (
    <>
      <Column gap="xs" role="radiogroup" aria-label="Plan">
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            savingPercent={plan.period === 'annual' ? annualSavingPercent(plans) : null}
            chosen={plan === chosen}
            onPress={() => setPreferences({ planPeriod: plan.period })}
          />
        ))}
      </Column>
      <Caption>{renewalTerms(chosen)}</Caption>
      <Button label="Subscribe" busy={buying} onPress={() => onBuy(chosen.id)} />
    </>
  );
}
