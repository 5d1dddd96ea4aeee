import { countOf } from '@rotorbook/domain';
import { useState } from 'react';

import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';

import { FilterForm } from './FilterForm';
import type { LogbookSearch } from './useLogbookSearch';

type FilterButtonProps = { search: LogbookSearch };

/** Opens the filters in a sheet. */
export function FilterButton({
  search: { filter, setFilter, filterCount, found },
}: FilterButtonProps) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <IconButton
        icon="options-outline"
        label={filterCount > 0 ? `Filters, ${filterCount} on` : 'Filters'}
        variant="square"
        count={filterCount}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title="Filters"
          onClose={close}
          footer={
            <Row wrap>
              {filterCount > 0 && (
                <Button label="Reset" variant="secondary" onPress={() => setFilter({})} />
              )}
              <Button label={`Show ${countOf(found.count, 'flight')}`} grow onPress={close} />
            </Row>
          }
        >
          <FilterForm filter={filter} onChange={setFilter} />
        </Sheet>
      )}
    </>
  );
}
