import { failedWith } from '@rotorbook/client';
import { annualSavingPercent, PURCHASES_UNAVAILABLE, renewalTerms } from '@rotorbook/domain';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useBilling } from '@/store/useServices';
import { Button } from '@/ui/Button';
import { Caption } from '@/ui/Caption';
import { Column } from '@/ui/Column';
import { Notice } from '@/ui/Notice';
import { Skeleton } from '@/ui/Skeleton';

import { PlanOption } from './PlanOption';

type PlanChoiceProps = { buying: boolean; onBuy: (planId: string) => void };

export function PlanChoice({ buying, onBuy }: PlanChoiceProps) {
  const billing = useBilling();
  const {
    data: plans,
    error,
    refetch,
  } = useQuery({ queryKey: ['plans'], queryFn: billing.getPlans, refetchOnReconnect: true });
  const [chosenId, choose] = useState<string>();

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

  const chosen =
    plans.find(({ id, period }) => (chosenId ? id === chosenId : period === 'annual')) ?? plans[0];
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
            onPress={() => choose(plan.id)}
          />
        ))}
      </Column>
      <Caption>{renewalTerms(chosen)}</Caption>
      <Button label="Subscribe" busy={buying} onPress={() => onBuy(chosen.id)} />
    </>
  );
}
