const COUNTER_DIGITS = 12;

/** The UUID that follows this one, for a record that every device must give the same id. */
export function idAfter(id: string): string {
  const next = (parseInt(id.slice(-COUNTER_DIGITS), 16) + 1) % 16 ** COUNTER_DIGITS;
  return id.slice(0, -COUNTER_DIGITS) + next.toString(16).padStart(COUNTER_DIGITS, '0');
}
