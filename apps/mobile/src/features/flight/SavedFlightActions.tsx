import type { Sortie } from '@rotorbook/domain';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useLogbook } from '@/store/logbookStore';
import { IconButton } from '@/ui/IconButton';

import { deleteFlight } from './deleteFlight';

type SavedFlightActionsProps = {
  sortie: Sortie;
  /** Whether the editor holds changes, which keep it open if the flight is deleted elsewhere. */
  changed: boolean;
  leave: () => void;
};

/** Repeat and Delete act on the flight as it is stored, which another device may have changed. */
export function SavedFlightActions({ sortie, changed, leave }: SavedFlightActionsProps) {
  const [{ id }] = sortie;
  const gone = useLogbook(
    ({ complete, flights }) => complete && !flights.some((flight) => flight.id === id),
  );

  const followDeletion = useEffectEvent(() => {
    if (!changed) leave();
  });
  useEffect(() => {
    if (gone) followDeletion();
  }, [gone]);

  if (gone) return null;
  const repeat = () => router.replace({ pathname: '/flight/new', params: { repeat: id } });
  const remove = async () => {
    if (await deleteFlight(sortie)) leave();
  };
  return (
    <>
      <IconButton icon="repeat" label="Repeat flight" onPress={repeat} />
      <IconButton icon="trash-outline" label="Delete flight" tone="red" onPress={remove} />
    </>
  );
}
