import {
  type EnteredPart,
  formatTag,
  joinWords,
  type Tag,
  tagChoices,
  taskTagIds,
  toggleTag,
} from '@rotorbook/domain';
import { useState } from 'react';

import { NewTagSheet } from '@/features/catalog';
import { useReopenSheet } from '@/shell/forms/useReopenSheet';
import { useLogbook } from '@/store/logbookStore';
import { tagSwatch, useTheme } from '@/theme';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';

import type { ChangePart, PartProps } from '../flightForm';
import { TagCounts } from './TagCounts';

const FIRST_SHOWN = 8;

type TagFieldsProps = PartProps & {
  label: string;
  /** The part on show as it would be saved, and the whole flight. */
  flown: EnteredPart;
  entered: EnteredPart[];
};

/** A part's tags and their counts. A task's tag is never a chip. */
export function TagFields({ label, flown, entered, part, errors, onChange }: TagFieldsProps) {
  const tags = useLogbook((logbook) => logbook.tags);
  const flights = useLogbook((logbook) => logbook.flights);
  const requirements = useLogbook((logbook) => logbook.requirements);
  const [ownIds] = useState(part.tagIds);
  const [showsAll, setShowsAll] = useState(false);
  const [adding, setAdding] = useState(false);
  useReopenSheet('tag/new', () => setAdding(true));

  const tasks = taskTagIds(requirements);
  const likely = tagChoices(
    flights,
    tags.filter(({ id }) => !tasks.has(id)),
  );
  const isOwn = (id: string) => ownIds.includes(id) || part.tagIds.includes(id);
  const offered = likely.filter(({ id, archived }) => !archived || isOwn(id));
  const shown = offered.filter(({ id }, place) => showsAll || place < FIRST_SHOWN || isOwn(id));
  const elsewhere = likely
    .filter(({ id }) => entered.some((other) => other !== flown && other.tagIds.includes(id)))
    .map((tag) => tag.name);

  return (
    <>
      <ChipGroup
        label={label}
        error={errors?.tagIds?.message}
        hint={elsewhere.length > 0 ? `On other parts: ${joinWords(elsewhere)}` : undefined}
      >
        {shown.map((tag) => (
          <TagChip
            key={tag.id}
            tag={tag}
            label={formatTag(tag, [part])}
            selected={part.tagIds.includes(tag.id)}
            onChange={onChange}
          />
        ))}
        {shown.length < offered.length && (
          <Chip label={`${offered.length - shown.length} more`} onPress={() => setShowsAll(true)} />
        )}
        <Chip icon="add" label="New tag" onPress={() => setAdding(true)} />
      </ChipGroup>
      {part.tagIds.length > 0 && (
        <TagCounts
          flown={flown}
          taskIds={tasks}
          error={errors?.tagCounts?.message}
          onChange={onChange}
        />
      )}
      {adding && (
        <NewTagSheet
          onClose={() => setAdding(false)}
          onCreated={({ id }) =>
            onChange(({ tagIds }) => ({ tagIds: [...new Set([...tagIds, id])] }))
          }
        />
      )}
    </>
  );
}

type TagChipProps = { tag: Tag; label: string; selected: boolean; onChange: ChangePart };

function TagChip({ tag, label, selected, onChange }: TagChipProps) {
  const { scheme } = useTheme();
  return (
    <Chip
      multiple
      label={label}
      dotColor={tagSwatch(tag.color, scheme).text}
      selected={selected}
      onPress={() => onChange((part) => toggleTag(part, tag.id))}
    />
  );
}
