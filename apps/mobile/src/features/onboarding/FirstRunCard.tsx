import { firstRunSteps } from '@rotorbook/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { NewAircraftSheet } from '@/features/catalog';
import { MailRemindersOffer } from '@/features/mailReminders';
import { useReopenSheet } from '@/shell/forms/useReopenSheet';
import { useLogbook } from '@/store/logbookStore';
import { setPreferences, usePreferences } from '@/store/preferenceStore';
import { useSession } from '@/store/sessionStore';
import { ListRow, type ListRowProps } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

const DONE: Partial<ListRowProps> = {
  icon: 'checkmark',
  accent: 'grey',
  subtitle: undefined,
  value: 'Done',
  onPress: undefined,
};

function stillToAdd({ minimums, items }: ReturnType<typeof firstRunSteps>): string {
  if (minimums) return 'Your flight physical and evaluations are still to add';
  return items
    ? 'Your semiannual hours are still to add'
    : 'Hours, flight physical and evaluations';
}

/** Leads a new aviator to a working dashboard, and is gone once they have one. */
export function FirstRunCard() {
  return (
    <>
      <SetupSteps />
      <MailRemindersOffer />
    </>
  );
}

function SetupSteps() {
  const complete = useLogbook((logbook) => logbook.complete);
  const done = useLogbook(useShallow(firstRunSteps));
  const userId = useSession(({ session }) => session?.user.id ?? '');
  const hiddenBy = usePreferences((preferences) => preferences.setupHiddenBy);
  const [addingAircraft, setAddingAircraft] = useState(false);
  useReopenSheet('aircraft/new', () => setAddingAircraft(true));
  if (!complete || hiddenBy.includes(userId) || Object.values(done).every(Boolean)) return null;

  const hide = () => setPreferences({ setupHiddenBy: [...hiddenBy, userId] });
  return (
    <RowGroup title="Get set up" action={{ label: 'Hide', onPress: hide }}>
      <ListRow
        icon="person-outline"
        title="Name and birth month"
        subtitle="The month sets your semiannual periods"
        onPress={() => router.push('/edit-profile')}
        {...(done.profile && DONE)}
      />
      <ListRow
        icon="navigate-outline"
        title="Your aircraft"
        subtitle="The one you fly, with its currency"
        onPress={() => setAddingAircraft(true)}
        {...(done.aircraft && DONE)}
      />
      <ListRow
        icon="shield-checkmark-outline"
        title="Minimums and yearly items"
        subtitle={stillToAdd(done)}
        onPress={() => router.push('/first-requirements')}
        {...(!done.profile && {
          accent: 'grey',
          subtitle: 'Comes after your birth month',
          onPress: undefined,
        })}
        {...(done.minimums && done.items && DONE)}
      />
      {addingAircraft && <NewAircraftSheet onClose={() => setAddingAircraft(false)} />}
    </RowGroup>
  );
}
