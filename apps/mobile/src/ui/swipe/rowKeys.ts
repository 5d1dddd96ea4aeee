import type { KeyboardEvent } from 'react';

/**
 * Moves the browser's focus from row to row in the order that they are seen. A list reuses its
 * rows as it scrolls, so their order in the page, which Tab would follow, is not that one.
 */
export function focusNextRow(event: KeyboardEvent<HTMLElement>): void {
  const step = stepOf(event);
  if (step === 0) return;
  const row = event.currentTarget;
  const rows = [...(row.closest('[role="group"]')?.querySelectorAll('[data-row]') ?? [])].sort(
    (a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top,
  );
  const next = rows[rows.indexOf(row) + step]?.querySelector('button');
  if (!next) return;
  event.preventDefault();
  next.focus({ preventScroll: true });
  next.scrollIntoView({ block: 'nearest' });
}

function stepOf({ key, shiftKey, target, currentTarget }: KeyboardEvent<HTMLElement>): number {
  if (key === 'ArrowDown') return 1;
  if (key === 'ArrowUp') return -1;
  if (key !== 'Tab') return 0;
  const buttons = [...currentTarget.querySelectorAll('button')];
  if (shiftKey) return target === buttons[0] ? -1 : 0;
  return target === buttons.at(-1) ? 1 : 0;
}
