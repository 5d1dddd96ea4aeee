import {
  countOf,
  datedItemsOf,
  formatRange,
  percentOf,
  REQUIREMENT_KIND_LABELS,
  worstStatus,
  type AssessedRequirement,
  type BirthMonthItems,
  type Readiness,
} from '@rotorbook/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useLogbook } from '@/store/logbookStore';
import { space } from '@/theme';
import { Caption } from '@/ui/Caption';
import { Column } from '@/ui/Column';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { Meter } from '@/ui/Meter';
import { RowGroup } from '@/ui/RowGroup';
import { SpaceBetween } from '@/ui/SpaceBetween';
import { Text } from '@/ui/Text';

import { chooseTemplate } from './readinessRoutes';
import { RequirementRow } from './RequirementRow';

const rowsOf = (items: readonly AssessedRequirement[]) =>
  items.map((item) => <RequirementRow key={item.requirement.id} item={item} />);

type ItemsSectionProps = { readiness: Readiness };

export function ItemsSection({ readiness }: ItemsSectionProps) {
  const month = useLogbook((logbook) => logbook.profile.birthMonth);
  const [showsCompleted, setShowsCompleted] = useState(false);
  const { birthMonth, others, completed } = datedItemsOf(readiness, month);
  // One or two take no more room than the row that would fold them.
  const foldsCompleted = completed.length > 2;

  return (
    <>
      {birthMonth && <BirthMonthCard {...birthMonth} />}
      <RowGroup title={REQUIREMENT_KIND_LABELS.readiness_item}>
        {rowsOf(others)}
        {foldsCompleted && (
          <ListRow
            title="Completed"
            value={countOf(completed.length, 'item')}
            aria-expanded={showsCompleted}
            chevron={false}
            trailing={
              <Icon
                name={showsCompleted ? 'chevron-up' : 'chevron-down'}
                size={18}
                tone="secondary"
              />
            }
            onPress={() => setShowsCompleted(!showsCompleted)}
          />
        )}
        {(showsCompleted || !foldsCompleted) && rowsOf(completed)}
        {others.length === 0 && (
          <ListRow
            icon="add"
            title="Add an item"
            subtitle="Anything with a due date"
            onPress={() => chooseTemplate('readiness_item')}
          />
        )}
      </RowGroup>
    </>
  );
}

function BirthMonthCard({ window, toDo, done }: BirthMonthItems) {
  const items = [...toDo, ...done];
  return (
    <RowGroup title="Birth-month items">
      <Column gap="xs" style={styles.progress}>
        <SpaceBetween>
          <Text variant="number">{`${done.length} of ${items.length} done`}</Text>
          <Caption>{formatRange(window)}</Caption>
        </SpaceBetween>
        <Meter
          label="Birth-month items done"
          percent={percentOf(done.length, items.length)}
          status={worstStatus(items)}
        />
      </Column>
      {rowsOf(toDo)}
      {rowsOf(done.map((item) => (item.status === 'green' ? { ...item, badge: 'Done' } : item)))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  progress: { padding: space.md, paddingTop: space.sm },
});
