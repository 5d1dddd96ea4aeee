import { dutyChoices, missionChoices, tagChoices, type BulkDraft } from '@rotorbook/domain';
import { useState, type ReactNode } from 'react';

import { NewTagSheet } from '@/features/catalog';
import { useLogbook } from '@/store/logbookStore';
import { Caption } from '@/ui/Caption';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { CountStepper } from '@/ui/CountStepper';
import { HoursStepper } from '@/ui/HoursStepper';
import { Segments } from '@/ui/Segments';
import { TextField } from '@/ui/TextField';

const EXTENTS = [
  { value: 'whole', label: 'Whole flight' },
  { value: 'hours', label: 'Part of it' },
  { value: 'none', label: 'None' },
] as const;

const EXTENT_HINTS: Record<BulkDraft['extent'], string> = {
  whole: 'Each flight gets all of its hours, in place of any figure that it has.',
  hours: 'A shorter flight gets all of its hours.',
  none: 'The figure is taken off each flight.',
};

const MOST_WORDS = 12;

type BulkValueProps = { draft: BulkDraft; onChange: (draft: BulkDraft) => void };
type ValueProps = { value: string; onChangeText: (value: string) => void };

/** The input for the field that is being set. */
export function BulkValue({ draft, onChange }: BulkValueProps) {
  const { flights, aircraft } = useLogbook();
  const input: ValueProps = {
    value: draft.value,
    onChangeText: (value) => onChange({ ...draft, value }),
  };
  switch (draft.field) {
    case 'crossCountry':
    case 'dual':
      return (
        <>
          <Segments
            label="How much of each flight"
            options={EXTENTS}
            value={draft.extent}
            onChange={(extent) => onChange({ ...draft, extent })}
          />
          {draft.extent === 'hours' && <HoursStepper label="Each flight" {...input} />}
          <Caption>{EXTENT_HINTS[draft.extent]}</Caption>
        </>
      );
    case 'dayLandings':
    case 'nightLandings':
      return <CountStepper label="Landings on each flight" placeholder="" {...input} />;
    case 'dutyPosition':
      return <WordChoice label="Duty" words={dutyChoices(flights)} {...input} />;
    case 'mission':
      return <WordChoice label="Mission" words={missionChoices(flights)} {...input} />;
    case 'aircraftId': {
      const options = aircraft.map(({ id, designation }) => ({ id, name: designation }));
      return <Choice label="Move to" options={options} {...input} />;
    }
    case 'addTag':
    case 'removeTag':
      return <TagChoice adding={draft.field === 'addTag'} {...input} />;
  }
}

type ChoiceProps = ValueProps & {
  label: string;
  options: readonly { id: string; name: string }[];
  children?: ReactNode;
};

function Choice({ label, options, value, onChangeText, children }: ChoiceProps) {
  return (
    <ChipGroup label={label}>
      {options.map(({ id, name }) => (
        <Chip key={id} label={name} selected={id === value} onPress={() => onChangeText(id)} />
      ))}
      {children}
    </ChipGroup>
  );
}

function WordChoice({ label, words, ...input }: ValueProps & { label: string; words: string[] }) {
  const options = words.slice(0, MOST_WORDS).map((word) => ({ id: word, name: word }));
  return (
    <>
      <Choice label="Set to" options={options} {...input} />
      <TextField label={label} placeholder="Or type your own" autoCorrect={false} {...input} />
    </>
  );
}

function TagChoice({ adding, ...input }: ValueProps & { adding: boolean }) {
  const { flights, tags } = useLogbook();
  const [creating, setCreating] = useState(false);
  const offered = tags.filter(({ archived }) => !adding || !archived);
  return (
    <>
      <Choice label="Tag" options={tagChoices(flights, offered)} {...input}>
        {adding && <Chip label="New tag" icon="add" onPress={() => setCreating(true)} />}
        {!adding && offered.length === 0 && <Caption>You have no tags.</Caption>}
      </Choice>
      {creating && (
        <NewTagSheet
          onClose={() => setCreating(false)}
          onCreated={({ id }) => input.onChangeText(id)}
        />
      )}
    </>
  );
}
