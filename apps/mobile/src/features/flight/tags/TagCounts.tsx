import {
  CONDITIONS,
  type EnteredPart,
  modesFlown,
  TAG_MODES,
  tagCountIn,
  type TagMode,
  withTagCount,
} from '@rotorbook/domain';
import { useState } from 'react';

import { useLogbook } from '@/store/logbookStore';
import { Caption } from '@/ui/Caption';
import { Column } from '@/ui/Column';
import { CountStepper } from '@/ui/CountStepper';
import { FieldError } from '@/ui/FieldError';
import { Folded } from '@/ui/Folded';
import { Grid } from '@/ui/Grid';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { TextLink } from '@/ui/TextLink';

import type { ChangePart } from '../flightForm';

const meaningOf = (mode: TagMode) =>
  mode === 'SIM' ? 'simulator' : CONDITIONS[mode].meaning.toLowerCase();

type TagCountsProps = {
  flown: EnteredPart;
  taskIds: ReadonlySet<string>;
  error?: string;
  onChange: ChangePart;
};

/** How many times each chosen tag was done, in each mode that was flown. */
export function TagCounts({ flown, taskIds, error, onChange }: TagCountsProps) {
  const tagsById = useLogbook((logbook) => logbook.tagsById);
  const [open, setOpen] = useState(false);

  // A task is counted in its own sheet. It is listed here only for a count that has lost its hours.
  const modes = modesFlown(flown);
  const hasBox = (tagId: string, mode: TagMode) =>
    modes.includes(mode) ? !taskIds.has(tagId) : tagCountIn(flown, tagId, mode) > 0;
  const rows = flown.tagIds
    .flatMap((id) => tagsById.get(id) ?? [])
    .map((tag) => ({ tag, boxes: TAG_MODES.filter((mode) => hasBox(tag.id, mode)) }))
    .filter(({ tag, boxes }) => boxes.length > 0 || !taskIds.has(tag.id));
  if (rows.length === 0) return <FieldError message={error} />;

  const setCount = (tagId: string, mode: TagMode, text: string) =>
    onChange(({ tagCounts }) => ({
      tagCounts: withTagCount(tagCounts, { tagId, mode, count: parseInt(text, 10) }),
    }));

  return (
    <>
      <Row>
        <TextLink
          label="Count and mode"
          icon={open ? 'chevron-up' : 'chevron-down'}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
        />
      </Row>
      <Folded open={open} onOpen={() => setOpen(true)}>
        {modes.length === 0 && (
          <Caption>Enter the hours first, to count in the modes flown.</Caption>
        )}
        {rows.map(
          ({ tag, boxes }) =>
            boxes.length > 0 && (
              <Column key={tag.id} role="group" aria-label={`${tag.name} counts`} gap="xxs">
                <Text weight="semibold">{tag.name}</Text>
                <Grid>
                  {boxes.map((mode) => (
                    <CountStepper
                      key={mode}
                      label={mode}
                      note={meaningOf(mode)}
                      aria-label={`${tag.name}, times in ${mode}`}
                      value={String(tagCountIn(flown, tag.id, mode) || '')}
                      onChangeText={(text) => setCount(tag.id, mode, text)}
                    />
                  ))}
                </Grid>
              </Column>
            ),
        )}
        <FieldError message={error} />
      </Folded>
    </>
  );
}
