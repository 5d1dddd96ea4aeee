import styles from './Icon.module.css';

type Props = {
  /** An export of `ionicons/icons`: a data URL whose payload is the icon's markup. */
  icon: string;
};

export function Icon({ icon }: Props) {
  const markup = icon.slice(icon.indexOf(',') + 1);
  return <span aria-hidden className={styles.icon} dangerouslySetInnerHTML={{ __html: markup }} />;
}
