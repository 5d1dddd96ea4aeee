import { addOutline, listOutline } from 'ionicons/icons';

import { Page } from '@/shell/Page';
import { onRoster, useMembers, useSets, useUnit } from '@/store/useUnits';
import { DialogButton } from '@/ui/DialogButton';
import { EmptyView } from '@/ui/EmptyView';
import { Loaded } from '@/ui/Loaded';

import { NotCoveredCard } from './NotCoveredCard';
import { SetCard } from './SetCard';
import { SetDialog } from './SetDialog';

const newSetButton = (label: string) => (
  <DialogButton
    variant="primary"
    icon={addOutline}
    dialog={(close) => <SetDialog onClose={close} />}
  >
    {label}
  </DialogButton>
);

export function SetsView() {
  const { unitName } = useUnit();
  const query = useSets();
  const members = useMembers();
  return (
    <Page
      title="Requirements"
      line={`${unitName} · the standard that its aviators are held to`}
      actions={newSetButton('New set')}
    >
      <Loaded query={query}>
        {(sets) =>
          sets.length === 0 ? (
            <EmptyView
              icon={listOutline}
              title="No requirement sets yet"
              line="Write the unit’s currency, minimums and tasks once, and Good means the same in every row."
              action={newSetButton('Build a set')}
            />
          ) : (
            <Loaded query={members}>
              {(all) => (
                <>
                  {sets.map((set) => (
                    <SetCard key={set.id} set={set} aviators={onRoster(all)} />
                  ))}
                  <NotCoveredCard aviators={onRoster(all)} />
                </>
              )}
            </Loaded>
          )
        }
      </Loaded>
    </Page>
  );
}
