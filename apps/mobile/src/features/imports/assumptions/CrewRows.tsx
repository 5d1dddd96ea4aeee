import { mayBeOnePerson } from '@rotorbook/domain';
import { useState } from 'react';

import { ListRow } from '@/ui/ListRow';
import { PickerSheet } from '@/ui/PickerSheet';
import { SwitchRow } from '@/ui/SwitchRow';

import type { FilesRead } from '../useReading';

type CrewRowsProps = { read: FilesRead; onChange: (names: string[]) => void };

/** Whose hours these are, and other spellings that may be the same pilot. */
export function CrewRows({ read: { crewMembers, chosenCrew }, onChange }: CrewRowsProps) {
  const [choosing, setChoosing] = useState(false);
  const [me] = chosenCrew;
  if (!me) return null;

  return (
    <>
      <ListRow
        title="Crew member"
        value={me}
        onPress={crewMembers.length > 1 ? () => setChoosing(true) : undefined}
      />
      {crewMembers
        .filter((name) => name !== me && mayBeOnePerson(name, me))
        .map((name) => (
          <SwitchRow
            key={name}
            title={`${name} is me too`}
            subtitle="Adds the time logged under this spelling"
            value={chosenCrew.includes(name)}
            onChange={(same) =>
              onChange(same ? [...chosenCrew, name] : chosenCrew.filter((each) => each !== name))
            }
          />
        ))}
      <PickerSheet
        title="Which crew member are you?"
        visible={choosing}
        options={[...crewMembers].sort().map((name) => ({ value: name, label: name }))}
        value={me}
        onChange={(name) => onChange([name])}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
