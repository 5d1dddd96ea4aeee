import { DISSOLVE_WARNING, isLastManager } from '@rotorbook/domain';

import { Page } from '@/shell/Page';
import { useUnit } from '@/store/useUnits';
import { Card } from '@/ui/Card';
import { DialogButton } from '@/ui/DialogButton';
import { SettingLine } from '@/ui/SettingLine';

import { DigestSetting } from './DigestSetting';
import { DissolveButton } from './DissolveButton';
import { LeaveButton } from './LeaveButton';
import { UnitNameDialog } from './UnitNameDialog';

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
        <DigestSetting />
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
