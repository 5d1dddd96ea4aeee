import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

/** True in the caller that mounted last. */
export function useIsTopLayer(): boolean {
  const id = useId();
  useEffect(() => enterLayer(id), [id]);
  return useLayers(({ ids }) => ids.at(-1) === id);
}

function enterLayer(id: string): () => void {
  useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
  return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((each) => each !== id) }));
}
