import { router } from 'expo-router';

import { OtherDayBanner, useOtherDay } from '@/features/readiness';
import { TaskScreen } from '@/shell/TaskScreen';
import { useReadiness } from '@/store/useReadiness';
import { IconButton } from '@/ui/IconButton';
import { Skeleton } from '@/ui/Skeleton';

import { MissingRule } from '../MissingRule';
import { LapseNotice } from './LapseNotice';
import { RuleDock } from './RuleDock';
import { RuleFlights } from './RuleFlights';
import { RulePeriods } from './RulePeriods';
import { StatusCard } from './StatusCard';

type RuleDetailScreenProps = { id: string };

export function RuleDetailScreen({ id }: RuleDetailScreenProps) {
  const [otherDay, setOtherDay] = useOtherDay();
  const { items, day, loading } = useReadiness(otherDay);
  const item = items.find(({ rule }) => rule.id === id);
  if (!item) return <MissingRule />;

  const edit = () => router.push(`/requirement/${id}/edit`);
  return (
    <TaskScreen
      title={item.title}
      leave="back"
      actions={<IconButton icon="create-outline" label="Edit" onPress={edit} />}
      dock={!otherDay && <RuleDock item={item} onEdit={edit} />}
    >
      {otherDay && <OtherDayBanner variant="box" day={otherDay} onLeave={() => setOtherDay()} />}
      <StatusCard item={item} />
      {item.rule.kind === 'currency' && item.expiresOn && (
        <LapseNotice rule={item.rule} day={day} />
      )}
      <RulePeriods item={item} day={day} />
      <RuleFlights item={item} day={day} />
      {loading && <Skeleton count={3} height={56} />}
    </TaskScreen>
  );
}
