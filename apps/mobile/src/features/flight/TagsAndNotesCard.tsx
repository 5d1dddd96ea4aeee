import { tagUsage } from '@rotorbook/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { NewTagSheet } from '@/features/catalog';
import { useLogbook } from '@/store/logbookStore';
import { tagSwatch, useTheme } from '@/theme';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { FormTextField } from '@/ui/FormTextField';

import type { FlightControl } from './flightForm';

const FIRST_SHOWN = 12;

type TagsAndNotesCardProps = { control: FlightControl };

export function TagsAndNotesCard({ control }: TagsAndNotesCardProps) {
  const { scheme } = useTheme();
  const tags = useLogbook((logbook) => logbook.tags);
  const flights = useLogbook((logbook) => logbook.flights);
  const {
    field: { value: chosen, onChange },
    fieldState,
  } = useController({ control, name: 'tagIds' });
  const [ownIds] = useState(chosen);
  const [showsAll, setShowsAll] = useState(false);
  const [adding, setAdding] = useState(false);

  const offered = tagUsage({ tags, flights })
    .map((usage) => usage.tag)
    .filter(({ id, archived }) => !archived || ownIds.includes(id));
  const shown = offered.filter(
    ({ id }, index) =>
      showsAll || index < FIRST_SHOWN || ownIds.includes(id) || chosen.includes(id),
  );
  const toggle = (id: string) =>
    onChange(chosen.includes(id) ? chosen.filter((each) => each !== id) : [...chosen, id]);

  return (
    <Card>
      <ChipGroup label="Tags" error={fieldState.error?.message}>
        {shown.map(({ id, name, color }) => (
          <Chip
            key={id}
            multiple
            label={name}
            dotColor={tagSwatch(color, scheme).text}
            selected={chosen.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
        {shown.length < offered.length && (
          <Chip label={`${offered.length - shown.length} more`} onPress={() => setShowsAll(true)} />
        )}
        <Chip icon="add" label="New tag" onPress={() => setAdding(true)} />
      </ChipGroup>
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        hint="Never shared with a unit"
        multiline
      />
      {adding && (
        <NewTagSheet
          onClose={() => setAdding(false)}
          onCreated={({ id }) => onChange([...chosen, id])}
        />
      )}
    </Card>
  );
}
