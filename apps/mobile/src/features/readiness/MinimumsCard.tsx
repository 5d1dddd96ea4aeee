import {
  formatDaysLeft,
  formatRange,
  REQUIREMENT_KIND_LABELS,
  type AssessedRequirement,
} from '@rotorbook/domain';
import { router } from 'expo-router';
import { Fragment } from 'react';

import { space, themed } from '@/theme';
import { Caption } from '@/ui/Caption';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { SpaceBetween } from '@/ui/SpaceBetween';
import { Text } from '@/ui/Text';

import { MinimumRow } from './MinimumRow';
import { chooseTemplate } from './readinessRoutes';

type MinimumsCardProps = { minimums: readonly AssessedRequirement[] };

/** The open period's minimums. Yearly ones follow the semiannual, under dates of their own. */
export function MinimumsCard({ minimums }: MinimumsCardProps) {
  const styles = useStyles();
  const opensPeriod = (item: AssessedRequirement) =>
    item ===
    minimums.find(
      ({ period, requirement }) => period && requirement.span === item.requirement.span,
    );

  return (
    <RowGroup title={REQUIREMENT_KIND_LABELS.semiannual_min}>
      {minimums.map((item) => (
        <Fragment key={item.requirement.id}>
          {item.period && opensPeriod(item) && (
            <SpaceBetween style={styles.period}>
              <Text variant="caption" weight="semibold">
                {item.requirement.span === 'year' && 'Year · '}
                {formatRange(item.period)}
              </Text>
              <Caption>{formatDaysLeft(item.daysLeft ?? 0)}</Caption>
            </SpaceBetween>
          )}
          <MinimumRow item={item} />
        </Fragment>
      ))}
      {minimums.some(({ standing }) => standing === 'no_birth_month') && (
        <ListRow
          icon="calendar-outline"
          title="Set birth month"
          subtitle="It sets the dates of your periods"
          onPress={() => router.push('/edit-profile')}
        />
      )}
      {minimums.length === 0 && (
        <ListRow
          icon="add"
          title="Add a semiannual minimum"
          subtitle="Aircraft, NVG, hood or your own"
          onPress={() => chooseTemplate('semiannual_min')}
        />
      )}
    </RowGroup>
  );
}

const useStyles = themed(({ colors }) => ({
  period: {
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
