import { firstRunSteps } from '@rotorbook/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { NewAircraftSheet } from '@/features/catalog';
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

/** Leads a new aviator to a working dashboard, and is gone once they have one. */
export function FirstRunCard() {
  const complete = useLogbook((logbook) => logbook.complete);
  const done = useLogbook(useShallow(firstRunSteps));
  const userId = useSession(({ session }) => session?.user.id ?? '');
  const hiddenBy = usePreferences((preferences) => preferences.setupHiddenBy);
  const [addingAircraft, setAddingAircraft] = useState(false);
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
        subtitle="With its 60-day and NVG currency"
        onPress={() => setAddingAircraft(true)}
        {...(done.aircraft && DONE)}
      />
      <ListRow
        icon="shield-checkmark-outline"
        title="Minimums and yearly items"
        subtitle="Hours, flight physical and evaluations"
        onPress={() => router.push('/first-requirements')}
        {...(!done.profile && {
          accent: 'grey',
          subtitle: 'Comes after your birth month',
          onPress: undefined,
        })}
        {...(done.requirements && DONE)}
      />
      {addingAircraft && <NewAircraftSheet onClose={() => setAddingAircraft(false)} />}
    </RowGroup>
  );
}
