import { chevronDownOutline } from 'ionicons/icons';

import styles from './ChipSelect.module.css';
import { Icon } from './Icon';
import type { Choice } from './Segments';

type Props = {
  label: string;
  value: string;
  choices: readonly Choice[];
  onChange: (value: string) => void;
};

/** A pill that opens the browser's own list. It is tinted while its value is not blank. */
export function ChipSelect({ label, value, choices, onChange }: Props) {
  return (
    <span className={styles.chip} data-set={value !== ''}>
      <select aria-label={label} value={value} onChange={(event) => onChange(event.target.value)}>
        {choices.map((choice) => (
          <option key={choice.value} value={choice.value}>
            {choice.label}
          </option>
        ))}
      </select>
      <Icon icon={chevronDownOutline} />
    </span>
  );
}
