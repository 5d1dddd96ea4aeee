import { useLayoutEffect, useId } from 'react';
import { create } from 'zustand';

type Pile = 'dialogs' | 'overlays';

const usePiles = create<Record<Pile, string[]>>(() => ({ dialogs: [], overlays: [] }));

/** True in the caller that mounted last, of those in one pile. */
export function useIsTopLayer(pile: Pile): boolean {
  const id = useId();
  useLayoutEffect(() => enterPile(pile, id), [pile, id]);
  return usePiles((piles) => piles[pile].at(-1) === id);
}

function enterPile(pile: Pile, id: string): () => void {
  usePiles.setState((piles) => ({ [pile]: [...piles[pile], id] }));
  return () =>
    usePiles.setState((piles) => ({ [pile]: piles[pile].filter((each) => each !== id) }));
}
