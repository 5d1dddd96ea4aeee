import { addOutline, flagOutline } from 'ionicons/icons';
import { Navigate } from 'react-router';

import { Page } from '@/shell/Page';
import { useHomeUnit } from '@/store/useUnits';
import { DialogButton } from '@/ui/DialogButton';
import { EmptyView } from '@/ui/EmptyView';

import { UnitNameDialog } from './UnitNameDialog';

export function HomeView() {
  const unit = useHomeUnit();
  if (unit) return <Navigate to={`/units/${unit.unitId}`} replace />;
  return (
    <Page title="Welcome" line="Readiness and hours for the aviators you lead">
      <EmptyView
        icon={flagOutline}
        title="No units yet"
        line="Create a unit and invite its aviators. Their status appears here as they accept."
        action={
          <DialogButton
            variant="primary"
            icon={addOutline}
            dialog={(close) => <UnitNameDialog onClose={close} />}
          >
            Create a unit
          </DialogButton>
        }
      />
    </Page>
  );
}
