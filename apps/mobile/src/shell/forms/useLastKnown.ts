import { dequal } from 'dequal/lite';
import { useState } from 'react';

/** The record as it is now, or as it last was: a deletion on another device closes no form. */
export function useLastKnown<Value>(live: Value | undefined): Value | undefined {
  const [last, setLast] = useState(live);
  if (live !== undefined && !dequal(live, last)) setLast(live);
  return live ?? last;
}
