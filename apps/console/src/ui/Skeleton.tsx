import styles from './Skeleton.module.css';

const ROWS = 6;

export function Skeleton() {
  return (
    <div role="status" aria-label="Loading" className={styles.skeleton}>
      {Array.from({ length: ROWS }, (_, row) => (
        <div key={row} className={styles.row}>
          <span />
          <span />
          <span />
        </div>
      ))}
    </div>
  );
}
