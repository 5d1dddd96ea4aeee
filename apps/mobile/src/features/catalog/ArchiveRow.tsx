import type { Requirement } from '@rotorbook/domain';
import { useState } from 'react';

import type { Edit } from '@/store/logbookActions';
import { saveWithUndo } from '@/store/saveWithUndo';
import { toastFailure } from '@/store/toastStore';
import { ListRow } from '@/ui/ListRow';

import { type CatalogItem, nameOfItem, withArchived } from './catalogEdits';
import { RetireSheet } from './RetireSheet';

type ArchiveRowProps = { item: CatalogItem; rules: readonly Requirement[]; onDone: () => void };

/** Archives or restores in one tap, and asks first only where requirements are at stake. */
export function ArchiveRow({ item, rules, onDone }: ArchiveRowProps) {
  const [asking, setAsking] = useState(false);
  const { archived } = item.fields;
  const name = nameOfItem(item);

  const toggle = async (going: Edit[] = []) => {
    const edits = [
      withArchived(item, !archived),
      ...going.map((rule) => ({ ...rule, deleted: true })),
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
          archived || rules.length === 0 ? toggle().catch(toastFailure) : setAsking(true)
        }
      />
      {asking && (
        <RetireSheet
          title={`Archive ${name}?`}
          message="It will not be offered for new flights. Past flights and totals stay as they are."
          confirmLabel="Archive"
          rules={rules}
          onConfirm={toggle}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
