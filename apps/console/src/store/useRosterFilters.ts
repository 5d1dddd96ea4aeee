import {
  findByName,
  type MemberLabel,
  readLabelKeys,
  ROSTER_STATUSES,
  rosterStatusLabel,
  withLabels,
} from '@rotorbook/domain';

import { useAddressChoice, useAddressText } from './useAddress';

export function useRosterFilters() {
  const [search, setSearch] = useAddressText('q');
  const [status, setStatus] = useAddressChoice('status', [...ROSTER_STATUSES, ''], '');
  const [aircraft, setAircraft] = useAddressText('aircraft');
  const [topic, setTopic] = useAddressText('requirement');
  /** As in `company:A Co,fac:FAC 1`. */
  const [labels, setLabels] = useAddressText('labels');

  const labelNames = labels
    .split(',')
    .map((label) => label.slice(label.indexOf(':') + 1))
    .join(' · ');
  const set = [
    topic,
    aircraft,
    labelNames,
    status && rosterStatusLabel(status),
    search && `“${search}”`,
  ];
  return {
    /** The filters in words, since their controls are not printed. Blank with none. */
    summary: set.filter(Boolean).join(' · '),
    search,
    setSearch,
    status,
    setStatus,
    aircraft,
    setAircraft,
    topic,
    setTopic,
    labels,
    setLabels,
    labelNames,
    /** Those who match the search and the labels. */
    find: <Person extends { name: string; labels: MemberLabel[] }>(people: readonly Person[]) =>
      findByName(withLabels(people, readLabelKeys(labels)), search),
    clear: () =>
      [setSearch, setStatus, setAircraft, setTopic, setLabels].forEach((reset) => reset('')),
  };
}
