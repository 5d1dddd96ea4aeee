import { createContext, useContext, type ReactNode } from 'react';

import { Layout } from '@/ui/Layout';

import styles from './Page.module.css';

/** What every page shows under its heading. */
export const PageNotices = createContext<ReactNode>(null);

type Props = { title: string; line?: string; actions?: ReactNode; children: ReactNode };

export function Page({ title, line, actions, children }: Props) {
  const notices = useContext(PageNotices);
  return (
    <Layout as="stack">
      <title>{`${title} · Rotorbook`}</title>
      <div className={styles.head}>
        <div>
          <h1>{title}</h1>
          <p className="caption">{line}</p>
        </div>
        <Layout as="controls">{actions}</Layout>
      </div>
      {notices}
      {children}
    </Layout>
  );
}
