import {
  DISSOLVE_WARNING,
  findByName,
  lapsedManagerWarning,
  type Membership,
  type Successor,
} from '@rotorbook/domain';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { confirm } from '@/store/confirmStore';
import { useApi } from '@/store/useServices';
import { FailedView } from '@/ui/FailedView';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { SearchField } from '@/ui/SearchField';
import { Sheet } from '@/ui/Sheet';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';

import { LeaveAction } from './LeaveAction';
import { useMembershipChange } from './useMemberships';

const MOST_LISTED = 30;

type HandOverSheetProps = { membership: Membership; onClose: () => void; onLeft: () => void };

/** A last manager's two ways to leave. */
export function HandOverSheet({
  membership: { unitId, unitName },
  onClose,
  onLeft,
}: HandOverSheetProps) {
  const { units } = useApi();
  const [typed, setTyped] = useState('');
  const { data, error, refetch } = useQuery({
    queryKey: ['successors', unitId],
    queryFn: () => units.successors(unitId),
    gcTime: 0,
  });
  const { change, ...progress } = useMembershipChange(onLeft);
  const successors = data?.successors ?? [];
  const listed = findByName(successors, typed).slice(0, MOST_LISTED);

  const handOver = async ({ id, name, lapsed }: Successor) => {
    const outcome = lapsed
      ? lapsedManagerWarning(name)
      : `They become the manager of ${unitName} and see its roster.`;
    const message = `${outcome} You stop managing it.`;
    if (!(await confirm({ title: `Hand over to ${name}?`, message, confirmLabel: 'Hand over' })))
      return;
    change(
      () => units.leave(unitId, { role: 'manager', successorId: id }),
      `${name} now manages ${unitName}`,
    );
  };
  const dissolve = async () => {
    const question = {
      title: `Dissolve ${unitName}?`,
      message: DISSOLVE_WARNING,
      confirmLabel: 'Dissolve',
      destructive: true,
    };
    if (await confirm(question)) change(() => units.dissolve(unitId), `${unitName} is dissolved`);
  };

  return (
    <Sheet
      title={`Leave ${unitName}`}
      subtitle="You are its only manager"
      onClose={onClose}
      footer={<LeaveAction label="Dissolve unit" onPress={dissolve} {...progress} />}
    >
      <Text>
        {data && successors.length === 0
          ? 'Nobody else has joined, so leaving dissolves the unit.'
          : 'Choose who takes over, or dissolve the unit.'}
      </Text>
      {!data &&
        (error ? (
          <FailedView
            title="Members could not be loaded"
            message={error.message}
            onRetry={refetch}
          />
        ) : (
          <Skeleton />
        ))}
      {successors.length > MOST_LISTED && (
        <SearchField
          label="Find a member"
          placeholder="Find a member"
          value={typed}
          onChangeText={setTyped}
        />
      )}
      {listed.length > 0 && (
        <RowGroup>
          {listed.map((successor) => (
            <ListRow
              key={successor.id}
              title={successor.name}
              subtitle={successor.lapsed ? 'No active subscription' : undefined}
              onPress={() => handOver(successor)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
