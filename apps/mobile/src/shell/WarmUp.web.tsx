import { Activity, useState } from 'react';
import { createPortal } from 'react-dom';

import { useDrawAhead } from './useDrawAhead';
import type { WarmUpProps } from './WarmUp';

/**
 * Draws a screen once, off the page and with none of its effects run, and then drops it. Its code
 * is then compiled, and its schemas and styles made, before the first tap.
 */
export function WarmUp({ children }: WarmUpProps) {
  const [offPage] = useState(() => document.createElement('div'));
  const begun = useDrawAhead(50);
  const over = useDrawAhead(5000);
  return begun && !over && createPortal(<Activity mode="hidden">{children}</Activity>, offPage);
}
