import styles from './Sparkbars.module.css';

type Props = {
  figures: readonly number[];
  /** The tallest figure in the table, so that its rows share a scale. */
  peak: number;
};

export function Sparkbars({ figures, peak }: Props) {
  return (
    <div aria-hidden className={styles.bars}>
      {figures.map((figure, index) => (
        <span
          key={index}
          data-none={figure === 0}
          style={{ height: `${(100 * figure) / (peak || 1)}%` }}
        />
      ))}
    </div>
  );
}
