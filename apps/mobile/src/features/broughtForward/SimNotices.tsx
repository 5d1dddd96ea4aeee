import {
  formatHours,
  simulatorPartners,
  totalsOf,
  type BroughtForwardDraft,
} from '@rotorbook/domain';
import { useFormContext, useWatch } from 'react-hook-form';

import { useLogbook } from '@/store/logbookStore';
import { saveWithUndo } from '@/store/saveWithUndo';
import { toastFailure } from '@/store/toastStore';
import { Notice } from '@/ui/Notice';

import { useCoverage } from './useCoverage';

/** Points out other sim hours that the ones being typed may already include. */
export function SimNotices() {
  const { control } = useFormContext<BroughtForwardDraft>();
  const [aircraftId, asOf] = useWatch({ control, name: ['aircraftId', 'asOf'] });
  const { aircraft: fleet, aircraftById, broughtForward } = useLogbook();
  const { added } = useCoverage();
  const chosen = aircraftById.get(aircraftId);

  const entered = simulatorPartners(fleet, aircraftId).map(({ id, designation }) => {
    const sim = broughtForward.find((entry) => entry.aircraftId === id)?.tenths.sim;
    if (!sim) return null;
    const message = `${formatHours(sim)} sim hours are already brought forward under ${designation}. These are added to them.`;
    return <Notice key={id} tone="amber" message={message} />;
  });
  if (!chosen || chosen.simulator) return entered;

  const logged = fleet
    .filter(({ id, simulator }) => simulator && simulatorPartners(fleet, id).length === 0)
    .filter(({ civil }) => civil === null || civil === chosen.civil)
    .map(({ id, designation }) => {
      const { sim } = totalsOf(added.filter((each) => each.aircraftId === id && each.date <= asOf));
      if (sim === 0) return null;
      const label = `${designation} stands for ${chosen.designation}`;
      const onPress = () =>
        saveWithUndo(label, [{ kind: 'aircraft', fields: { id, simulatesId: aircraftId } }]).catch(
          toastFailure,
        );
      const message = `${formatHours(sim)} h logged in ${designation} by this date are added to these, unless it is this aircraft’s simulator.`;
      return (
        <Notice key={id} tone="amber" message={message} action={{ label: 'It is', onPress }} />
      );
    });
  return [...entered, ...logged];
}
