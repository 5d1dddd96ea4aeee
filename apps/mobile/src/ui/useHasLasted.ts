import { useEffect, useState } from 'react';

/** True once `active` has stayed true for this long. */
export function useHasLasted(active: boolean, milliseconds: number): boolean {
  const [lasted, setLasted] = useState(false);

  useEffect(() => {
    if (!active) return;
    const timer = setTimeout(() => setLasted(true), milliseconds);
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [active, milliseconds]);

  return active && lasted;
}
