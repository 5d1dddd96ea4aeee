import { joinWords } from '@rotorbook/domain';
import { addOutline, checkmarkCircleOutline, flagOutline } from 'ionicons/icons';
import { Navigate } from 'react-router';

import { APP_URL } from '@/services/api';
import { Page } from '@/shell/Page';
import { useHomeUnit, useMemberships } from '@/store/useUnits';
import { Button } from '@/ui/Button';
import { DialogButton } from '@/ui/DialogButton';
import { EmptyView } from '@/ui/EmptyView';
import { Layout } from '@/ui/Layout';

import { UnitNameDialog } from './UnitNameDialog';

export function HomeView() {
  const unit = useHomeUnit();
  const joined = useMemberships().data?.filter(({ status }) => status === 'active') ?? [];
  if (unit) return <Navigate to={`/units/${unit.unitId}`} replace />;

  const create = (
    <DialogButton
      variant={joined.length > 0 ? 'secondary' : 'primary'}
      icon={addOutline}
      dialog={(close) => <UnitNameDialog onClose={close} />}
    >
      Create a unit
    </DialogButton>
  );
  return (
    <Page title="Welcome" line="Readiness and hours for the aviators you lead">
      {joined.length > 0 ? (
        <EmptyView
          icon={checkmarkCircleOutline}
          title={`You are on the roster of ${joinWords(joined.map(({ unitName }) => unitName))}`}
          line="Log flights and accept the unit’s requirements in the app. This console is for its managers."
          action={
            <Layout as="row">
              <Button variant="primary" onClick={() => location.assign(APP_URL)}>
                Open the app
              </Button>
              {create}
            </Layout>
          }
        />
      ) : (
        <EmptyView
          icon={flagOutline}
          title="No units yet"
          line="Create a unit and invite its aviators. Their status appears here as they accept."
          action={create}
        />
      )}
    </Page>
  );
}
