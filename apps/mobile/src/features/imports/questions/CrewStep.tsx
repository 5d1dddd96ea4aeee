import { useState } from 'react';

import { StackScreen } from '@/shell/StackScreen';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

import { nameOfFiles } from '../importWords';
import { ReadingNotice } from '../ReadingNotice';
import type { Reading } from '../useReading';
import { StepIntro } from './StepIntro';

type CrewStepProps = {
  title: string;
  names: readonly string[];
  reading: Reading;
  /** Given for a table, whose column of names may mean something else. */
  onMatchColumns?: () => void;
};

export function CrewStep({ title, names, reading, onMatchColumns }: CrewStepProps) {
  const [chosen, setChosen] = useState<string>();
  const choose = (name: string) => {
    setChosen(name);
    reading.revise({ crewMembers: [name] });
  };

  return (
    <StackScreen
      title={title}
      subtitle={nameOfFiles(reading.files)}
      leave="back"
      onLeave={reading.close}
    >
      <StepIntro
        title="Which crew member are you?"
        message="A form lists the whole crew. Only your own time goes into your logbook."
      />
      <ReadingNotice reading={reading} />
      <RowGroup footnote="With your name in Profile, Rotorbook finds you by itself next time.">
        {[...names].sort().map((name) => (
          <ListRow
            key={name}
            icon="person-outline"
            title={name}
            busy={reading.busy && name === chosen}
            onPress={() => choose(name)}
          />
        ))}
        {onMatchColumns && (
          <ListRow
            icon="grid-outline"
            accent="grey"
            title="None of these"
            subtitle="Change which column holds the names"
            onPress={onMatchColumns}
          />
        )}
      </RowGroup>
    </StackScreen>
  );
}
