import { summarizeCareer } from '@rotorbook/domain';

import { useLastKnown } from '@/shell/forms/useLastKnown';
import { StackScreen } from '@/shell/StackScreen';
import { useLogbook } from '@/store/logbookStore';
import { Notice } from '@/ui/Notice';

import { BroughtForwardForm } from './BroughtForwardForm';
import { BroughtForwardGroup } from './BroughtForwardGroup';

/** `id` is an entry's, or `new`. Without one the screen lists the entries. */
type BroughtForwardScreenProps = { id?: string };

export function BroughtForwardScreen({ id }: BroughtForwardScreenProps) {
  const logbook = useLogbook();
  const editing = useLastKnown(logbook.broughtForward.find((entry) => entry.id === id));

  if (id === 'new' || editing) return <BroughtForwardForm editing={editing} />;
  return (
    <StackScreen title="Hours brought forward" leave="back">
      {id ? <Notice message="Those totals have been removed." /> : null}
      <BroughtForwardGroup carried={summarizeCareer(logbook).carried} />
    </StackScreen>
  );
}
