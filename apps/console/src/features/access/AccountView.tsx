import { describeEntitlement, PLAN_LABELS } from '@rotorbook/domain';
import { logOutOutline } from 'ionicons/icons';

import { signOut } from '@/services/api';
import { themeChoice } from '@/services/storedValue';
import { Page } from '@/shell/Page';
import { useAccount } from '@/store/useAccount';
import { useStored } from '@/store/useStored';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Loaded } from '@/ui/Loaded';
import { Segments } from '@/ui/Segments';
import { SettingLine } from '@/ui/SettingLine';

import { LegalLinks } from './LegalLinks';
import { ManageSubscription } from './ManageSubscription';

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
      <LegalLinks />
    </Page>
  );
}
