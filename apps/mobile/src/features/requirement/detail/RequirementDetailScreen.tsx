import { formatModes, lineOfRequirement, type TaskProgress } from '@rotorbook/domain';
import { router } from 'expo-router';

import { OtherDayBanner, SummaryRow, useOtherDay } from '@/features/readiness';
import { StackScreen } from '@/shell/StackScreen';
import { useReadiness } from '@/store/useReadiness';
import { IconButton } from '@/ui/IconButton';
import { RowGroup } from '@/ui/RowGroup';
import { Skeleton } from '@/ui/Skeleton';

import { MissingRequirement } from '../MissingRequirement';
import { isEditable } from '../requirementActions';
import { LapseNotice } from './LapseNotice';
import { LateDueDateNotice } from './LateDueDateNotice';
import { hasDock, RequirementDock } from './RequirementDock';
import { RequirementFlights } from './RequirementFlights';
import { RequirementPeriods } from './RequirementPeriods';
import { StartingPointRow } from './StartingPointRow';
import { StatusCard } from './StatusCard';

type RequirementDetailScreenProps = { id: string };

export function RequirementDetailScreen({ id }: RequirementDetailScreenProps) {
  const otherDay = useOtherDay();
  const { items, day, loading, taskList } = useReadiness(otherDay);
  const item = items.find(({ requirement }) => requirement.id === id);
  if (!item) return <MissingRequirement />;

  const { requirement, status, standing } = item;
  const task = taskList?.tasks.find((each) => each.items.includes(item));
  const countsFlying =
    requirement.kind !== 'readiness_item' && status !== 'grey' && standing !== 'tag_gone';
  const edit = () => router.push(`/requirement/${id}/edit`);
  return (
    <StackScreen
      title={item.title}
      leave="back"
      actions={
        isEditable(requirement) && <IconButton icon="create-outline" label="Edit" onPress={edit} />
      }
      dock={!otherDay && hasDock(item) && <RequirementDock item={item} onEdit={edit} />}
    >
      {otherDay && <OtherDayBanner variant="box" day={otherDay} />}
      <StatusCard item={item} />
      {requirement.kind === 'currency' && item.expiresOn && <LapseNotice item={item} day={day} />}
      {standing === 'current' && <LateDueDateNotice requirement={requirement} />}
      <RequirementPeriods item={item} day={day} />
      {task && <OtherModes task={task} shownId={id} />}
      <RequirementFlights item={item} day={day} />
      {countsFlying && <StartingPointRow requirement={requirement} />}
      {loading && <Skeleton count={3} height={56} />}
    </StackScreen>
  );
}

function OtherModes({ task, shownId }: { task: TaskProgress; shownId: string }) {
  const others = task.items.filter(({ requirement }) => requirement.id !== shownId);
  if (others.length === 0) return null;
  return (
    <RowGroup title="In other modes">
      {others.map((item) => (
        <SummaryRow
          key={item.requirement.id}
          line={lineOfRequirement(item)}
          name={formatModes(item.requirement.modes)}
        />
      ))}
    </RowGroup>
  );
}
