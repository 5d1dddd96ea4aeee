import { router } from 'expo-router';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useExportFlights } from '@/hooks/useExportFlights';

export function LogbookGroup() {
  const { exportFlights, exporting } = useExportFlights();
  return (
    <RowGroup title="Records">
      <ListRow
        icon="pricetags-outline"
        title="Aircraft & Tags"
        subtitle="Add, rename and archive"
        onPress={() => router.push('/aircraft-and-tags')}
      />
      <ListRow
        icon="time-outline"
        title="Last done"
        subtitle="The latest flight with each tag"
        onPress={() => router.push('/last-done')}
      />
      <ListRow
        icon="albums-outline"
        title="Hours brought forward"
        subtitle="Career totals from your DA 759"
        onPress={() => router.push('/brought-forward')}
      />
      <ListRow
        icon="download-outline"
        title="Import 2408-12"
        subtitle="Or a CAFRS file or spreadsheet"
        onPress={() => router.push('/import')}
      />
      <ListRow
        icon="share-outline"
        title="Export flights"
        subtitle="Every flight, as a CSV file"
        chevron={false}
        busy={exporting}
        onPress={exportFlights}
      />
    </RowGroup>
  );
}
