import { REQUIREMENT_KIND_LABELS, type Readiness } from '@rotorbook/domain';

import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

import { chooseTemplate } from './newRequirement';
import { RequirementRow } from './RequirementRow';

type ItemsSectionProps = { readiness: Readiness };

export function ItemsSection({ readiness }: ItemsSectionProps) {
  const items = readiness.items.filter(({ requirement }) => requirement.kind === 'readiness_item');
  return (
    <RowGroup title={REQUIREMENT_KIND_LABELS.readiness_item}>
      {items.map((item) => (
        <RequirementRow key={item.requirement.id} item={item} />
      ))}
      {items.length === 0 && (
        <ListRow
          icon="add"
          title="Add an item"
          subtitle="Flight physical, evaluations and exams"
          onPress={() => chooseTemplate('readiness_item')}
        />
      )}
    </RowGroup>
  );
}
