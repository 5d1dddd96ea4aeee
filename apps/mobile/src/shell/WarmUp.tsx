import type { ReactNode } from 'react';

export type WarmUpProps = { children: ReactNode };

/** A phone's bundle is compiled ahead, so only a browser has anything to warm up. */
export const WarmUp: (props: WarmUpProps) => ReactNode = () => null;
