import { useEffect, useState } from 'react';

import styles from './Skeleton.module.css';

const ROWS = 6;
const SLOW_MS = 2000;

export function Skeleton() {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <div role="status" aria-label="Loading" className={styles.skeleton}>
      {Array.from({ length: ROWS }, (_, row) => (
        <div key={row} className={styles.row}>
          <span />
          <span />
          <span />
        </div>
      ))}
      {isSlow && (
        <p className={`caption ${styles.slow}`}>Still working. A large unit can take a minute.</p>
      )}
    </div>
  );
}
