import { coverageWords, formatDay, formatHours, type CarriedEntry } from '@rotorbook/domain';
import { useRouter } from 'expo-router';

import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Text } from '@/ui/Text';

type BroughtForwardGroupProps = { carried: readonly CarriedEntry[]; title?: string };

export function BroughtForwardGroup({ carried, title }: BroughtForwardGroupProps) {
  const router = useRouter();
  return (
    <RowGroup
      title={title}
      footnote="These count in career totals only, never toward currency or minimums."
    >
      {carried.map(({ entry, label, totals, covered }) => (
        <ListRow
          key={entry.id}
          title={`${label}, as of ${formatDay(entry.asOf)}`}
          subtitle={coverageWords(totals, covered.totals)}
          trailing={
            <Text weight="bold" tabular>
              {formatHours(totals.total)}
            </Text>
          }
          onPress={() => router.push(`/brought-forward/${entry.id}`)}
        />
      ))}
      <ListRow
        icon="add"
        title="Bring hours forward"
        subtitle="Enter totals from your DA 759"
        onPress={() => router.push('/brought-forward/new')}
      />
    </RowGroup>
  );
}
