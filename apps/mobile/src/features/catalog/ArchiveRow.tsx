import type { Requirement } from '@rotorbook/domain';
import { useState } from 'react';

import type { Edit } from '@/store/logbookActions';
import { saveWithUndo } from '@/store/saveWithUndo';
import { toastFailure } from '@/store/toastStore';
import { ListRow } from '@/ui/ListRow';

import { ArchiveOrDeleteSheet } from './ArchiveOrDeleteSheet';
import { type CatalogItem, nameOfItem, withArchived } from './catalogEdits';

type ArchiveRowProps = {
  item: CatalogItem;
  requirements: readonly Requirement[];
  onDone: () => void;
};

/** Archives or restores in one tap, and asks first only where requirements are at stake. */
export function ArchiveRow({ item, requirements, onDone }: ArchiveRowProps) {
  const [asking, setAsking] = useState(false);
  const { archived } = item.fields;
  const name = nameOfItem(item);

  const toggle = async (going: Edit[] = []) => {
    const edits = [
      withArchived(item, !archived),
      ...going.map((requirement) => ({ ...requirement, deleted: true })),
    ];
    await saveWithUndo(`${name} ${archived ? 'restored' : 'archived'}`, edits, [item, ...going]);
    onDone();
  };

  return (
    <>
      <ListRow
        icon={archived ? 'arrow-undo-outline' : 'archive-outline'}
        title={archived ? 'Restore' : 'Archive'}
        subtitle={archived ? 'Offer it for new flights again' : 'Hide it from new flights'}
        chevron={false}
        onPress={() =>
          archived || requirements.length === 0 ? toggle().catch(toastFailure) : setAsking(true)
        }
      />
      {asking && (
        <ArchiveOrDeleteSheet
          title={`Archive ${name}?`}
          message="It will not be offered for new flights. Past flights and totals stay as they are."
          confirmLabel="Archive"
          requirements={requirements}
          onConfirm={toggle}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
