import { useQuery } from '@tanstack/react-query';

import { api, signOut } from '@/services/api';
import { Button } from '@/ui/Button';
import { Loaded } from '@/ui/Loaded';

import { AccessPage } from './AccessPage';
import styles from './AccessPage.module.css';
import { LegalLinks } from './LegalLinks';
import { ManageSubscription } from './ManageSubscription';
import { PlanForm } from './PlanForm';

type Props = { email: string; lapsed: boolean };

export function Subscribe({ email, lapsed }: Props) {
  const plans = useQuery({
    queryKey: ['plans'],
    queryFn: () => api.billing.plans(navigator.language),
  });
  return (
    <AccessPage
      title="Choose a plan"
      line="One subscription covers your own logbook and every unit that you manage."
    >
      <Loaded query={plans}>
        {(offer) => <PlanForm plans={offer.plans} storeWasDown={plans.errorUpdateCount > 0} />}
      </Loaded>
      <div className={styles.foot}>
        <p className="caption">
          Signed in as {email}. Without a plan, you can still leave a unit or delete your account in
          the Rotorbook app.
        </p>
        {lapsed && <ManageSubscription />}
        <Button variant="quiet" onClick={signOut}>
          Sign out
        </Button>
        <LegalLinks />
      </div>
    </AccessPage>
  );
}
