import type { ReactNode } from 'react';

/** Keeps `UH-60M` on one line. Phones do that already: Unicode allows no break before a digit. */
export const noBreakHyphens = (text: ReactNode): ReactNode => text;
