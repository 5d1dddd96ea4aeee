import {
  countOf,
  formatDay,
  formatHours,
  totalTenths,
  type Day,
  type KindedRecord,
} from '@rotorbook/domain';
import type { Href } from 'expo-router';

import { deviceDay, deviceTime } from '@/services/clock';
import type { LogbookView } from '@/store/logbookStore';
import type { IconName } from '@/ui/Icon';

export function formatPending(count: number): string {
  return `${countOf(count, 'change')} pending`;
}

/** `today at 14:05`, `4 Mar at 09:30`. */
export function formatSyncTime(instant: string, today: Day): string {
  const moment = new Date(instant);
  const day = deviceDay(moment);
  return `${day === today ? 'today' : formatDay(day, today)} at ${deviceTime(moment)}`;
}

export type NameOf = (id: string) => string;

/** Finds an aircraft's designation or a tag's name, also if it was deleted. */
export function namesIn({ aircraftById, tagsById, deleted }: LogbookView): NameOf {
  return (id) => {
    const live = aircraftById.get(id)?.designation ?? tagsById.get(id)?.name;
    if (live) return live;
    const gone = deleted.find(({ record }) => record.id === id);
    if (gone?.kind === 'aircraft') return gone.record.designation;
    return gone?.kind === 'tag' ? gone.record.name : 'Unknown';
  };
}

type RecordWords = { title: string; icon: IconName; editor?: Href };

/** What to call a record, and where it is edited. */
export function describeRecord({ kind, record }: KindedRecord): RecordWords {
  switch (kind) {
    case 'flight': {
      const title = `Flight on ${formatDay(record.date)}`;
      return { title, icon: 'book-outline', editor: `/flight/${record.id}` };
    }
    case 'aircraft':
      return { title: record.designation, icon: 'airplane-outline', editor: '/aircraft-and-tags' };
    case 'tag':
      return { title: record.name, icon: 'pricetag-outline', editor: '/aircraft-and-tags' };
    case 'requirement': {
      const editor = `/requirement/${record.id}` as const;
      return { title: record.name, icon: 'shield-checkmark-outline', editor };
    }
    case 'brought_forward':
      return { title: 'Hours brought forward', icon: 'time-outline', editor: '/brought-forward' };
    case 'profile':
      return { title: 'Your profile', icon: 'person-outline', editor: '/edit-profile' };
    default:
      return { title: 'An entry from a newer version', icon: 'help-circle-outline' };
  }
}

function detailsOf({ kind, record }: KindedRecord, nameOf: NameOf): string[] {
  switch (kind) {
    case 'flight':
      return [nameOf(record.aircraftId), record.dutyPosition];
    case 'aircraft':
      return [record.simulator ? 'Simulator' : 'Aircraft'];
    case 'tag':
      return ['Tag'];
    case 'requirement':
      return ['Requirement', ...record.aircraftIds.map(nameOf)];
    case 'brought_forward':
      return [nameOf(record.aircraftId)];
    default:
      return [];
  }
}

/** `UH-60M · PI · PC · 2.3 h`, for one record or the parts of a sortie. */
export function describeDetails(records: readonly KindedRecord[], nameOf: NameOf): string {
  const details = new Set(records.flatMap((each) => detailsOf(each, nameOf)));
  const tenths = records.reduce(
    (sum, { record }) => sum + ('tenths' in record ? totalTenths(record.tenths) : 0),
    0,
  );
  return [...details, ...(tenths > 0 ? [`${formatHours(tenths)} h`] : [])].join(' · ');
}
