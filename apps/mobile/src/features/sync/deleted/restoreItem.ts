import { formatHours, importHash, totalTenths, type DeletedItem } from '@rotorbook/domain';
import { entriesReplacedBy, restoringEdits } from '@rotorbook/sync';

import { confirm, type Question } from '@/store/confirmStore';
import { useLogbook, type LogbookView } from '@/store/logbookStore';
import { saveWithUndo } from '@/store/saveWithUndo';

import { describeRecord } from '../syncWords';

/** What the pilot must know first, where restoring would double or replace hours. */
function questionBefore({ records }: DeletedItem, logbook: LogbookView): Question | undefined {
  const parts = records.flatMap(({ kind, record }) => (kind === 'flight' ? record : []));
  if (
    logbook.flights.some((flight) =>
      parts.some((part) => part.date === flight.date && importHash(part) === importHash(flight)),
    )
  ) {
    return {
      title: 'Already logged?',
      message: 'Your logbook has a flight like this on that day. Both would count in your totals.',
      confirmLabel: 'Restore anyway',
    };
  }
  const [replaced] = entriesReplacedBy(records[0], logbook);
  if (!replaced) return undefined;
  const hours = formatHours(totalTenths(replaced.tenths));
  return {
    title: 'Replace the hours brought forward?',
    message: `That aircraft now has ${hours} h brought forward. They move to Recently deleted.`,
    confirmLabel: 'Replace',
  };
}

export async function restoreItem(item: DeletedItem): Promise<void> {
  const question = questionBefore(item, useLogbook.getState());
  if (question && !(await confirm(question))) return;
  const { title } = describeRecord(item.records[0]);
  await saveWithUndo(`${title} restored`, restoringEdits(item.records, useLogbook.getState()));
}
