import { DISSOLVE_WARNING, isLastManager } from '@rotorbook/domain';

import { DissolveButton } from '../components/members/DissolveButton';
import { LeaveButton } from '../components/members/LeaveButton';
import { UnitNameDialog } from '../components/members/UnitNameDialog';
import { Page } from '../components/shell/Page';
import { Card } from '../components/ui/Card';
import { DialogButton } from '../components/ui/DialogButton';
import { SettingLine } from '../components/ui/SettingLine';
import { useUnit } from '../hooks/useUnits';

export function SettingsView() {
  const unit = useUnit();
  return (
    <Page title="Settings" line={unit.unitName}>
      <Card title="This unit">
        <SettingLine title="Name" line={unit.unitName}>
          <DialogButton dialog={(close) => <UnitNameDialog unit={unit} onClose={close} />}>
            Rename
          </DialogButton>
        </SettingLine>
        <SettingLine
          title="Stop managing"
          line={
            isLastManager(unit)
              ? 'You are the only manager, so you choose who takes over.'
              : 'The other managers carry on.'
          }
        >
          <LeaveButton variant="secondary" />
        </SettingLine>
        <SettingLine title="Dissolve" line={DISSOLVE_WARNING}>
          <DissolveButton />
        </SettingLine>
      </Card>
    </Page>
  );
}
