import { router } from 'expo-router';

import { OtherDayBanner, useOtherDay } from '@/features/readiness';
import { StackScreen } from '@/shell/StackScreen';
import { useReadiness } from '@/store/useReadiness';
import { IconButton } from '@/ui/IconButton';
import { Skeleton } from '@/ui/Skeleton';

import { MissingRequirement } from '../MissingRequirement';
import { LapseNotice } from './LapseNotice';
import { RequirementDock } from './RequirementDock';
import { RequirementFlights } from './RequirementFlights';
import { RequirementPeriods } from './RequirementPeriods';
import { StatusCard } from './StatusCard';

type RequirementDetailScreenProps = { id: string };

export function RequirementDetailScreen({ id }: RequirementDetailScreenProps) {
  const [otherDay, setOtherDay] = useOtherDay();
  const { items, day, loading } = useReadiness(otherDay);
  const item = items.find(({ requirement }) => requirement.id === id);
  if (!item) return <MissingRequirement />;

  const edit = () => router.push(`/requirement/${id}/edit`);
  return (
    <StackScreen
      title={item.title}
      leave="back"
      actions={<IconButton icon="create-outline" label="Edit" onPress={edit} />}
      dock={!otherDay && <RequirementDock item={item} onEdit={edit} />}
    >
      {otherDay && <OtherDayBanner variant="box" day={otherDay} onLeave={() => setOtherDay()} />}
      <StatusCard item={item} />
      {item.requirement.kind === 'currency' && item.expiresOn && (
        <LapseNotice requirement={item.requirement} day={day} />
      )}
      <RequirementPeriods item={item} day={day} />
      <RequirementFlights item={item} day={day} />
      {loading && <Skeleton count={3} height={56} />}
    </StackScreen>
  );
}
