import { columnsProblem } from '@rotorbook/domain';
import { useState, type ReactNode } from 'react';

import type { FilesRead, Reading } from '../useReading';
import { ColumnsStep } from './ColumnsStep';
import { CrewStep } from './CrewStep';

type QuestionsProps = {
  title: string;
  read: FilesRead;
  reading: Reading;
  /** What follows the questions. It is given the way back to a source's columns. */
  children: (matchColumns: (source: number) => void) => ReactNode;
};

/** Asks what the files leave open: what their columns hold, and which crew member is the pilot. */
export function Questions({ title, read, reading, children }: QuestionsProps) {
  const { sources, crewMembers, chosenCrew } = read;
  // Matching ends by itself when the result that it asked for arrives.
  const [matching, setMatching] = useState<{ read: FilesRead; source: number }>();
  const matchColumns = (source: number) => setMatching({ read, source });

  const asked = matching?.read === read ? sources[matching.source] : undefined;
  const unmatched = sources.every((each) => each.problem)
    ? sources.find((each) => each.columns)
    : undefined;
  const source = asked ?? unmatched;

  if (source?.columns) {
    return (
      <ColumnsStep
        key={source.name}
        title={title}
        name={source.name}
        columns={source.columns}
        question={source.problem === columnsProblem(source.columns) ? undefined : source.problem}
        reading={reading}
        onBack={asked ? () => setMatching(undefined) : reading.close}
      />
    );
  }
  if (crewMembers.length > 0 && chosenCrew.length === 0) {
    const table = sources.findIndex((each) => each.columns?.roles.includes('name'));
    return (
      <CrewStep
        title={title}
        names={crewMembers}
        reading={reading}
        onMatchColumns={table < 0 ? undefined : () => matchColumns(table)}
      />
    );
  }
  return children(matchColumns);
}
