import { createContext, useContext, type ReactNode } from 'react';

import { DialogHost } from '@/ui/DialogHost';
import { Layout } from '@/ui/Layout';

import styles from './Page.module.css';

/** What every page shows under its heading. */
export const PageNotices = createContext<ReactNode>(null);

type Props = {
  title: string;
  line?: string;
  actions?: ReactNode;
  /** The page is as tall as the window, for a last child that scrolls by itself. */
  fillsWindow?: boolean;
  children: ReactNode;
};

export function Page({ title, line, actions, fillsWindow, children }: Props) {
  const notices = useContext(PageNotices);
  return (
    <DialogHost>
      <Layout as={fillsWindow ? 'window' : 'stack'}>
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
    </DialogHost>
  );
}
