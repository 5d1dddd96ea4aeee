import { describeEntitlement, PLAN_LABELS } from '@rotorbook/domain';
import { logOutOutline } from 'ionicons/icons';

import { ManageSubscription } from '../components/access/ManageSubscription';
import { Page } from '../components/shell/Page';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { Loaded } from '../components/ui/Loaded';
import { Segments } from '../components/ui/Segments';
import { SettingLine } from '../components/ui/SettingLine';
import { useAccount } from '../hooks/useAccount';
import { useStored } from '../hooks/useStored';
import { signOut } from '../services/api';
import { themeChoice } from '../services/storedValue';

const THEMES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AccountView() {
  const account = useAccount();
  const theme = useStored(themeChoice) ?? 'system';
  return (
    <Page title="Account" line="The same account as in the Rotorbook app">
      <Loaded query={account}>
        {({ user, entitlement }) => (
          <Card title={user.email}>
            {entitlement && (
              <SettingLine
                title={`${PLAN_LABELS[entitlement.kind]} plan`}
                line={describeEntitlement(entitlement)}
              >
                {entitlement.kind !== 'lifetime' && <ManageSubscription />}
              </SettingLine>
            )}
            <SettingLine title="Appearance" line="For the console in this browser">
              <Segments
                label="Appearance"
                value={theme}
                choices={THEMES}
                onChange={themeChoice.set}
              />
            </SettingLine>
            <SettingLine title="Session" line="Sign out when you leave a shared computer">
              <Button icon={logOutOutline} onClick={signOut}>
                Sign out
              </Button>
            </SettingLine>
          </Card>
        )}
      </Loaded>
    </Page>
  );
}
