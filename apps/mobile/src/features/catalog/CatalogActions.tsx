import type { CatalogKind, CurrencyOffer, Requirement } from '@rotorbook/domain';
import { useState } from 'react';

import type { SaveForm } from '@/shell/forms/useRecordForm';
import type { Edit } from '@/store/logbookActions';
import { useLogbook } from '@/store/logbookStore';
import { saveWithUndo } from '@/store/saveWithUndo';
import { Button } from '@/ui/Button';
import { useFormScope } from '@/ui/FormScope';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { ArchiveOrDeleteSheet } from './ArchiveOrDeleteSheet';
import { type CurrencyChoices, currencyEdits, CurrencySwitches } from './CurrencySwitches';
import { MergeSheet } from './MergeSheet';

type CatalogActionsProps = {
  item: { kind: CatalogKind; id: string; name: string; archived: boolean };
  /** Those that depend on it. */
  requirements: readonly Requirement[];
  /** The currencies that it could come back with. */
  offers?: readonly CurrencyOffer[];
  /** What deleting it would do. Without this it cannot be deleted. */
  deletion?: string;
  /** The sheet's form, which archiving and restoring save first. */
  submit: (onValid: (save: SaveForm) => Promise<unknown>) => void;
  onDone: () => void;
};

/** Archive, restore, merge and delete. The first two ask only where requirements are at stake. */
export function CatalogActions(props: CatalogActionsProps) {
  const { item, requirements, offers = [], deletion, submit, onDone } = props;
  const { kind, id, name, archived } = item;
  const scope = useFormScope();
  const hasOthers = useLogbook(
    ({ aircraft, tags }) => (kind === 'tag' ? tags : aircraft).length > 1,
  );
  const [asking, setAsking] = useState<'archive' | 'restore' | 'merge' | 'delete' | null>(null);
  const stopAsking = () => setAsking(null);

  const toggleArchived = (along: Edit[]) => {
    stopAsking();
    const saveBoth = async (save: SaveForm) => {
      await save();
      const toggled: Edit = { kind, fields: { id, archived: !archived } };
      await saveWithUndo(`${name} ${archived ? 'restored' : 'archived'}`, [toggled, ...along]);
      onDone();
    };
    scope.submit(() => submit(saveBoth));
  };

  const pressArchive = () => {
    const hasQuestion = (archived ? offers : requirements).length > 0;
    if (hasQuestion) setAsking(archived ? 'restore' : 'archive');
    else toggleArchived([]);
  };

  const remove = async (along: Edit[]) => {
    await saveWithUndo(`${name} deleted`, [...along, { kind, fields: { id }, deleted: true }]);
    onDone();
  };

  return (
    <>
      <RowGroup>
        <ListRow
          icon={archived ? 'arrow-undo-outline' : 'archive-outline'}
          title={archived ? 'Restore' : 'Archive'}
          subtitle={archived ? 'Offer it for new flights again' : 'Hide it from new flights'}
          chevron={false}
          onPress={pressArchive}
        />
        {hasOthers && (
          <ListRow
            icon="git-merge-outline"
            title="Merge"
            subtitle={`Join it to another ${kind}`}
            onPress={() => setAsking('merge')}
          />
        )}
        {deletion !== undefined && (
          <ListRow
            icon="trash-outline"
            title="Delete"
            destructive
            onPress={() => setAsking('delete')}
          />
        )}
      </RowGroup>
      {asking === 'archive' && (
        <ArchiveOrDeleteSheet
          title={`Archive ${name}?`}
          message="It will not be offered for new flights. Past flights and totals stay as they are."
          confirmLabel="Archive"
          requirements={requirements}
          onConfirm={async (along) => toggleArchived(along)}
          onClose={stopAsking}
        />
      )}
      {asking === 'restore' && (
        <RestoreSheet name={name} offers={offers} onConfirm={toggleArchived} onClose={stopAsking} />
      )}
      {asking === 'merge' && (
        <MergeSheet kind={kind} id={id} onMerged={onDone} onClose={stopAsking} />
      )}
      {asking === 'delete' && deletion !== undefined && (
        <ArchiveOrDeleteSheet
          title={`Delete ${name}?`}
          message={deletion}
          confirmLabel={`Delete ${kind}`}
          destructive
          requirements={requirements}
          onConfirm={remove}
          onClose={stopAsking}
        />
      )}
    </>
  );
}

type RestoreSheetProps = {
  name: string;
  offers: readonly CurrencyOffer[];
  onConfirm: (currencies: Edit[]) => void;
  onClose: () => void;
};

function RestoreSheet({ name, offers, onConfirm, onClose }: RestoreSheetProps) {
  const [choices, setChoices] = useState<CurrencyChoices>({});
  return (
    <Sheet
      title={`Restore ${name}?`}
      onClose={onClose}
      footer={<Button label="Restore" onPress={() => onConfirm(currencyEdits(offers, choices))} />}
    >
      <Text tone="secondary">Choose the currencies to track for it.</Text>
      <CurrencySwitches offers={offers} choices={choices} onChange={setChoices} />
    </Sheet>
  );
}
