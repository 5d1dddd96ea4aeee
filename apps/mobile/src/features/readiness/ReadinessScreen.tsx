import { formatStatusCounts } from '@rotorbook/domain';
import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { FirstRunCard } from '@/features/onboarding';
import { UnitNotices } from '@/features/units';
import { TabScreen } from '@/shell/TabScreen';
import { usePullToRefresh } from '@/store/usePullToRefresh';
import { useReadiness } from '@/store/useReadiness';
import { EmptyView } from '@/ui/EmptyView';
import { IconButton } from '@/ui/IconButton';
import { Skeleton } from '@/ui/Skeleton';

import { Dashboard } from './Dashboard';
import { OtherDayBanner } from './OtherDayBanner';
import { OtherDaySheet } from './OtherDaySheet';
import { chooseTemplate } from './readinessRoutes';
import { useOtherDay } from './useOtherDay';

/** A long summary wraps between its counts, and never after a number. */
const keptTogether = (summary: string) => summary.replace(/(\d) /g, '$1\u00a0');

export function ReadinessScreen() {
  const otherDay = useOtherDay();
  const [choosingDay, setChoosingDay] = useState(false);
  const readiness = useReadiness(otherDay);
  const refresh = usePullToRefresh();
  const hasRequirements = readiness.items.length > 0;

  return (
    <>
      {otherDay && <OtherDayBanner day={otherDay} />}
      <TabScreen
        title="Readiness"
        subtitle={keptTogether(formatStatusCounts(readiness))}
        actions={<IconButton icon="add" label="Add requirement" onPress={() => chooseTemplate()} />}
        refreshControl={<RefreshControl {...refresh} />}
      >
        <UnitNotices />
        <FirstRunCard />
        {hasRequirements && (
          <Dashboard readiness={readiness} onCheckDay={() => setChoosingDay(true)} />
        )}
        {!hasRequirements && readiness.loading && <Skeleton count={3} height={160} />}
        {!hasRequirements && !readiness.loading && (
          <EmptyView
            icon="shield-checkmark-outline"
            title="No requirements yet"
            message="Add your currency, minimums and due dates to see at a glance where you stand."
            actions={[{ label: 'Choose a template', onPress: () => chooseTemplate() }]}
          />
        )}
      </TabScreen>
      {choosingDay && <OtherDaySheet day={otherDay} onClose={() => setChoosingDay(false)} />}
    </>
  );
}
