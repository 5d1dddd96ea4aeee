import { formatCount } from '@rotorbook/domain';

import { reviewConflicts } from '@/store/logbookActions';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useAction } from '@/ui/useAction';

import type { NameOf } from '../syncWords';
import { ConflictCard } from './ConflictCard';
import type { ConflictChoice } from './conflictChoices';

const MOST_SHOWN = 25;

type ConflictsSheetProps = { choices: ConflictChoice[]; nameOf: NameOf; onClose: () => void };

export function ConflictsSheet({ choices, nameOf, onClose }: ConflictsSheetProps) {
  const all = choices.flatMap(({ conflicts }) => conflicts);
  const keepAll = useAction(() => reviewConflicts(all, 'kept'));
  const label = `Keep all ${formatCount(choices.length)} as they are now`;

  return (
    <Sheet
      title="Conflicts"
      subtitle="Neither device had seen the other’s change. Nothing is lost until you choose."
      onClose={onClose}
      footer={choices.length > 1 && <Button label={label} variant="secondary" {...keepAll} />}
    >
      {choices.slice(0, MOST_SHOWN).map((choice) => (
        <ConflictCard key={choice.key} choice={choice} nameOf={nameOf} />
      ))}
      {choices.length > MOST_SHOWN && (
        <Text tone="secondary" align="center">
          and {formatCount(choices.length - MOST_SHOWN)} more
        </Text>
      )}
    </Sheet>
  );
}
