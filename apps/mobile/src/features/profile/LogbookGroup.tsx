import { router } from 'expo-router';

import { ExportFlightsRow } from '@/features/reports';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

export function LogbookGroup() {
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
      <ExportFlightsRow />
    </RowGroup>
  );
}
