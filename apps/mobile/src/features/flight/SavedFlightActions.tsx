import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useLogbook } from '@/store/logbookStore';
import { IconButton } from '@/ui/IconButton';

import { deleteFlight } from './deleteFlight';

type SavedFlightActionsProps = {
  id: string;
  /** Whether the editor holds changes, which keep it open if the flight is deleted elsewhere. */
  changed: boolean;
  leave: () => void;
};

/** Repeat and Delete act on the flight as it is stored, which another device may have changed. */
export function SavedFlightActions({ id, changed, leave }: SavedFlightActionsProps) {
  const saved = useLogbook((logbook) => logbook.flights.find((flight) => flight.id === id));
  const gone = useLogbook((logbook) => logbook.complete) && !saved;

  const followDeletion = useEffectEvent(() => {
    if (!changed) leave();
  });
  useEffect(() => {
    if (gone) followDeletion();
  }, [gone]);

  if (!saved) return null;
  const repeat = () => router.replace({ pathname: '/flight/new', params: { repeat: id } });
  const remove = async () => {
    if (await deleteFlight(saved)) leave();
  };
  return (
    <>
      <IconButton icon="repeat" label="Repeat flight" onPress={repeat} />
      <IconButton icon="trash-outline" label="Delete flight" tone="red" onPress={remove} />
    </>
  );
}
