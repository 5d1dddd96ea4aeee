import { router } from 'expo-router';

import { useLogbook } from '@/store/logbookStore';
import { EmptyView } from '@/ui/EmptyView';

import { FlightsLoading } from './FlightsLoading';

type LogbookEmptyProps = { onClear: () => void };

/** Why the Logbook shows no row: it is loading, it has no flights, or none match. */
export function LogbookEmpty({ onClear }: LogbookEmptyProps) {
  const complete = useLogbook((logbook) => logbook.complete);
  const hasFlights = useLogbook((logbook) => logbook.flights.length > 0);
  if (!complete) return <FlightsLoading />;
  return hasFlights ? (
    <EmptyView
      icon="search-outline"
      title="No matches"
      message="Try fewer words, or take off a filter."
      actions={[{ label: 'Clear search and filters', onPress: onClear }]}
    />
  ) : (
    <EmptyView
      icon="book-outline"
      title="No flights yet"
      message="Add your first flight, or import a DA Form 2408-12 or a spreadsheet."
      actions={[
        { label: 'Add', icon: 'add', onPress: () => router.push('/flight/new') },
        { label: 'Import', icon: 'download-outline', onPress: () => router.push('/import') },
      ]}
    />
  );
}
