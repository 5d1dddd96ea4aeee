import { failedWith } from '@rotorbook/client';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { onForeground } from '@/services/foreground';
import { useApi } from '@/store/useServices';
import { useToday } from '@/store/useToday';
import { PAGE_INSET } from '@/theme';
import { EmptyView } from '@/ui/EmptyView';
import { FailedView } from '@/ui/FailedView';
import { Notice } from '@/ui/Notice';
import { Skeleton } from '@/ui/Skeleton';

import { RosterList } from './RosterList';

/** A roster that is left open follows new flights and departures. */
const READ_AGAIN_MS = 20_000;

type UnitRosterProps = { unitId: string };

export function UnitRoster({ unitId }: UnitRosterProps) {
  const api = useApi();
  const today = useToday();
  // Other people's status is kept neither past this screen nor past midnight.
  const { data, error, refetch } = useQuery({
    queryKey: ['roster', unitId, today],
    queryFn: () => api.units.roster(unitId),
    gcTime: 0,
    refetchInterval: READ_AGAIN_MS,
  });
  const [pulled, setPulled] = useState(false);
  const pull = () => {
    setPulled(true);
    void refetch().then(() => setPulled(false));
  };
  useEffect(() => onForeground(() => void refetch()), [refetch]);

  const roster = failedWith(error, 'refused') ? undefined : data;
  if (roster && roster.aviators.length > 0) {
    const notice = error && (
      <Notice
        tone="amber"
        title="This may be out of date"
        message={error.message}
        action={{ label: 'Retry', onPress: refetch }}
      />
    );
    return <RosterList roster={roster} notice={notice} refreshing={pulled} onRefresh={pull} />;
  }
  return (
    <View style={styles.inset}>
      {roster && (
        <EmptyView
          icon="people-outline"
          title="No aviators yet"
          message="Invite them from the Rotorbook console on the web."
        />
      )}
      {!roster && error && (
        <FailedView
          title="The roster could not be loaded"
          message={error.message}
          onRetry={refetch}
        />
      )}
      {!roster && !error && <Skeleton count={5} />}
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: PAGE_INSET },
});
