import {
  formatAmount,
  formatCount,
  formatDay,
  type Evidence,
  type Flight,
  type Measure,
} from '@rotorbook/domain';
import { router } from 'expo-router';
import { useState } from 'react';

import { useLogbook } from '@/store/logbookStore';
import { Button } from '@/ui/Button';
import { Divider } from '@/ui/Divider';
import { ListRow } from '@/ui/ListRow';
import { Pill } from '@/ui/Pill';
import { RowGroup } from '@/ui/RowGroup';
import { Text } from '@/ui/Text';

const FIRST_ROWS = 5;
const MORE_ROWS = 50;

type EvidenceListProps = {
  title: string;
  note?: string;
  measure: Measure;
  entries: readonly Evidence<Flight>[];
};

export function EvidenceList({ title, note, measure, entries }: EvidenceListProps) {
  const aircraftById = useLogbook((logbook) => logbook.aircraftById);
  const [shown, setShown] = useState(FIRST_ROWS);
  const more = Math.min(MORE_ROWS, entries.length - shown);
  if (entries.length === 0) return null;

  return (
    <RowGroup title={title} note={note}>
      {entries.slice(0, shown).map(({ sortie, sortie: [flight], tenths, missedBy }) => (
        <ListRow
          key={flight.id}
          title={formatDay(flight.date)}
          subtitle={[
            aircraftById.get(flight.aircraftId)?.designation,
            flight.mission,
            [...new Set(sortie.map((part) => part.dutyPosition))].join('/'),
          ]
            .filter(Boolean)
            .join(' · ')}
          trailing={
            missedBy ? (
              <Pill label={missedBy} />
            ) : (
              <Text variant="heading" tabular>
                {formatAmount(tenths, measure)}
              </Text>
            )
          }
          onPress={() => router.push(`/flight/${flight.id}`)}
        />
      ))}
      {more > 0 && (
        <>
          <Divider />
          <Button
            label={`Show ${formatCount(more)} more`}
            variant="quiet"
            size="small"
            onPress={() => setShown(shown + more)}
          />
        </>
      )}
    </RowGroup>
  );
}
