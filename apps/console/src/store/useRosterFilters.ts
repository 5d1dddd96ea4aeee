import { ROSTER_STATUSES, rosterStatusLabel } from '@rotorbook/domain';

import { useAddressChoice, useAddressText } from './useAddress';

export function useRosterFilters() {
  const [search, setSearch] = useAddressText('q');
  const [status, setStatus] = useAddressChoice('status', [...ROSTER_STATUSES, ''], '');
  const [aircraft, setAircraft] = useAddressText('aircraft');
  const [topic, setTopic] = useAddressText('requirement');
  const clear = () => [setSearch, setStatus, setAircraft, setTopic].forEach((reset) => reset(''));
  const set = [topic, aircraft, status && rosterStatusLabel(status), search && `“${search}”`];
  /** The filters in words, since their controls are not printed. Blank with none. */
  const summary = set.filter(Boolean).join(' · ');
  return {
    summary,
    search,
    setSearch,
    status,
    setStatus,
    aircraft,
    setAircraft,
    topic,
    setTopic,
    clear,
  };
}
