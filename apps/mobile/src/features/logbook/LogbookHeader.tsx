import { formatFlightTally, totalsOf } from '@rotorbook/domain';
import { router } from 'expo-router';

import { TabHeader } from '@/shell/TabHeader';
import { useLogbook } from '@/store/logbookStore';
import { IconButton } from '@/ui/IconButton';

export function LogbookHeader() {
  const flights = useLogbook((logbook) => (logbook.complete ? logbook.flights : null));
  // With hours brought forward, the career in Reports is more than these flights.
  const suffix = useLogbook((logbook) => (logbook.broughtForward.length > 0 ? ' logged here' : ''));
  const tally =
    flights && formatFlightTally({ count: flights.length, tenths: totalsOf(flights).total });
  return (
    <TabHeader
      title="Logbook"
      subtitle={tally ? `${tally}${suffix}` : 'Loading…'}
      actions={
        <IconButton
          icon="download-outline"
          label="Import flights"
          onPress={() => router.push('/import')}
        />
      }
    />
  );
}
