import { useEffect, useRef, type ReactNode } from 'react';
import { Outlet, useLocation, useNavigationType } from 'react-router';

import { PageNotices } from './Page';
import styles from './Shell.module.css';
import { Sidebar, type SidebarProps } from './Sidebar';

type Props = SidebarProps & { notices: ReactNode };

export function Shell({ notices, NewUnitDialog }: Props) {
  const content = useRef<HTMLElement>(null);
  const { pathname } = useLocation();
  const followedLink = useNavigationType() === 'PUSH';
  useEffect(() => {
    if (!followedLink) return;
    scrollTo(0, 0);
    content.current?.focus({ preventScroll: true });
  }, [pathname, followedLink]);

  return (
    <div className={styles.shell}>
      <a href="#content" className={styles.skip}>
        Skip to content
      </a>
      <Sidebar NewUnitDialog={NewUnitDialog} />
      <main ref={content} id="content" tabIndex={-1} className={styles.content}>
        <PageNotices value={notices}>
          <Outlet />
        </PageNotices>
      </main>
    </div>
  );
}
