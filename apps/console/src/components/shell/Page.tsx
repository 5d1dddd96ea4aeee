import { pastDueWarning } from '@rotorbook/domain';
import type { ReactNode } from 'react';

import { useAccount } from '../../hooks/useAccount';
import { ManageSubscription } from '../access/ManageSubscription';
import { OwnInvitations } from '../members/OwnInvitations';
import { Layout } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import styles from './Page.module.css';

type Props = { title: string; line?: string; actions?: ReactNode; children: ReactNode };

export function Page({ title, line, actions, children }: Props) {
  const pastDue = pastDueWarning(useAccount().data?.entitlement ?? null);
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
      {pastDue && <Notice action={<ManageSubscription />}>{pastDue}</Notice>}
      <OwnInvitations />
      {children}
    </Layout>
  );
}
