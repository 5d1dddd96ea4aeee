import { memo } from 'react';

import styles from './Icon.module.css';

type Props = {
  /** An export of `ionicons/icons`: a data URL whose payload is the icon's markup. */
  icon: string;
};

// React parses inner HTML again at each render, even when it is the same.
export const Icon = memo(function Icon({ icon }: Props) {
  const markup = icon.slice(icon.indexOf(',') + 1);
  return <span aria-hidden className={styles.icon} dangerouslySetInnerHTML={{ __html: markup }} />;
});
