import { searchOutline } from 'ionicons/icons';

import { Icon } from './Icon';
import styles from './SearchBox.module.css';

type Props = { label: string; value: string; onChange: (value: string) => void };

export function SearchBox({ label, value, onChange }: Props) {
  return (
    <label className={styles.box}>
      <Icon icon={searchOutline} />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        value={value}
        // Inside a dialog, Enter would send the form.
        onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
        onChange={(event) => onChange(event.target.value)}
      />
    </label>
  );
}
