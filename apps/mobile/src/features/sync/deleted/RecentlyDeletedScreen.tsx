import {
  countOf,
  daysBetween,
  formatCount,
  formatDaysAgo,
  RESTORABLE_DAYS,
  type DeletedItem,
} from '@rotorbook/domain';
import { recordKey } from '@rotorbook/sync';
import { useState } from 'react';

import { deviceDay } from '@/services/clock';
import { StackScreen } from '@/shell/StackScreen';
import { useLogbook } from '@/store/logbookStore';
import { useToday } from '@/store/useToday';
import { Button } from '@/ui/Button';
import { EmptyView } from '@/ui/EmptyView';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Skeleton } from '@/ui/Skeleton';
import { useAction } from '@/ui/useAction';

import { ConnectionNotice } from '../ConnectionNotice';
import { describeDetails, describeRecord, namesIn, type NameOf } from '../syncWords';
import { restoreItem } from './restoreItem';
import { useRecentlyDeleted } from './useRecentlyDeleted';

/** Undoing an import can delete thousands of flights. */
const PAGE_SIZE = 50;

export function RecentlyDeletedScreen() {
  const logbook = useLogbook();
  const items = useRecentlyDeleted();
  const today = useToday();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const nameOf = namesIn(logbook);
  const shown = items.slice(0, shownCount).map((item) => ({
    item,
    age: Math.max(0, daysBetween(deviceDay(new Date(item.deletedAt)), today)),
  }));

  return (
    <StackScreen title="Recently deleted" leave="back">
      {!logbook.complete && <ConnectionNotice />}
      {[...new Set(shown.map(({ age }) => age))].map((age) => (
        <RowGroup
          key={age}
          title={formatDaysAgo(age)}
          note={
            age < RESTORABLE_DAYS ? `${countOf(RESTORABLE_DAYS - age, 'day')} left` : 'Last day'
          }
        >
          {shown
            .filter((each) => each.age === age)
            .map(({ item }) => (
              <DeletedRow key={recordKey(item.records[0])} item={item} nameOf={nameOf} />
            ))}
        </RowGroup>
      ))}
      {items.length > shownCount && (
        <Button
          label={`Show more (${formatCount(items.length - shownCount)} left)`}
          variant="quiet"
          onPress={() => setShownCount(shownCount * 2)}
        />
      )}
      {!logbook.complete && <Skeleton />}
      {logbook.complete && items.length === 0 && (
        <EmptyView
          icon="trash-outline"
          title="Nothing deleted lately"
          message={`Flights, aircraft, tags and requirements that you delete wait here for ${RESTORABLE_DAYS} days, in case you want them back.`}
        />
      )}
    </StackScreen>
  );
}

type DeletedRowProps = { item: DeletedItem; nameOf: NameOf };

function DeletedRow({ item, nameOf }: DeletedRowProps) {
  const { title, icon } = describeRecord(item.records[0]);
  const restore = useAction(() => restoreItem(item));
  return (
    <ListRow
      role="group"
      aria-label={title}
      title={title}
      subtitle={describeDetails(item.records, nameOf)}
      icon={icon}
      accent="grey"
      trailing={<Button label="Restore" variant="tinted" size="small" {...restore} />}
    />
  );
}
