import type { FlightListing, ListedFlight } from '@rotorbook/domain';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';

type Params = { select?: string };

export type Selection = {
  /** The flights in the list, and those of them that are ticked. */
  listed: ListedFlight[];
  chosen: ListedFlight[];
  ids: ReadonlySet<string>;
  choose: (flights: readonly ListedFlight[], chosen: boolean) => void;
  end: () => void;
};

const NONE: ReadonlySet<string> = new Set();

/**
 * Ticking flights in a list. `selection` is null until it is begun. A ticked flight that a search
 * hides stays ticked, but is not chosen, so that nothing out of sight is changed.
 */
export function useSelection(entries: FlightListing['entries']) {
  const navigation = useNavigation<{ setParams: (params: Params) => void }>();
  const selecting = Boolean(useLocalSearchParams<Params>().select);
  const [ids, setIds] = useState(NONE);
  const begin = () => navigation.setParams({ select: 'on' });
  if (!selecting) return { selection: null, begin };

  const listed = entries.filter((entry) => 'parts' in entry);
  const selection: Selection = {
    listed,
    chosen: listed.filter(({ id }) => ids.has(id)),
    ids,
    choose: (flights, chosen) =>
      setIds((before) => {
        const after = new Set(before);
        flights.forEach(({ id }) => (chosen ? after.add(id) : after.delete(id)));
        return after;
      }),
    end: () => {
      setIds(NONE);
      navigation.setParams({ select: undefined });
    },
  };
  return { selection, begin };
}
