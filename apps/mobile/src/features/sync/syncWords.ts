import {
  countOf,
  formatDay,
  formatHours,
  localDay,
  totalTenths,
  type Day,
  type KindedRecord,
} from '@rotorbook/domain';
import type { Href } from 'expo-router';

export function formatPending(count: number): string {
  return `${countOf(count, 'change')} pending`;
}

/** `today at 14:05`, `4 Mar at 09:30`. */
export function formatSyncTime(instant: string, today: Day): string {
  const moment = new Date(instant);
  const day = localDay(moment);
  const time = moment.toTimeString().slice(0, 5);
  return `${day === today ? 'today' : formatDay(day, today)} at ${time}`;
}

/** What to call a record, and where it is edited. */
export function describeRecord({ kind, record }: KindedRecord): { title: string; editor: Href } {
  switch (kind) {
    case 'flight': {
      const hours = formatHours(totalTenths(record.tenths));
      const title = `Flight on ${formatDay(record.date)} · ${hours} h`;
      return { title, editor: `/flight/${record.id}` };
    }
    case 'aircraft':
      return { title: `Aircraft ${record.designation}`, editor: '/aircraft-and-tags' };
    case 'tag':
      return { title: `Tag ${record.name}`, editor: '/aircraft-and-tags' };
    case 'requirement':
      return { title: record.name, editor: `/requirement/${record.id}` };
    case 'brought_forward':
      return { title: 'Hours brought forward', editor: '/brought-forward' };
    case 'profile':
      return { title: 'Your profile', editor: '/edit-profile' };
  }
}
