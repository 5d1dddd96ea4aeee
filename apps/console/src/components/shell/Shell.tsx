import { useEffect, useRef } from 'react';
import { Outlet, useLocation, useNavigationType } from 'react-router';

import styles from './Shell.module.css';
import { Sidebar } from './Sidebar';

export function Shell() {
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
      <Sidebar />
      <main ref={content} id="content" tabIndex={-1} className={styles.content}>
        <Outlet />
      </main>
    </div>
  );
}
