import { ListRow } from '@/ui/ListRow';

import { useExportFlights } from './useExportFlights';

export function ExportFlightsRow() {
  const { exportFlights, exporting } = useExportFlights();
  return (
    <ListRow
      icon="share-outline"
      title="Export flights"
      subtitle="Every flight, as a CSV file"
      chevron={false}
      busy={exporting}
      onPress={exportFlights}
    />
  );
}
