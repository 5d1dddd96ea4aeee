import { countOf } from '@rotorbook/domain';
import { notificationsOutline } from 'ionicons/icons';
import { useState } from 'react';

import { api } from '@/services/api';
import { useUnit } from '@/store/useUnits';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { DialogButton } from '@/ui/DialogButton';
import { Notice } from '@/ui/Notice';
import { useChange } from '@/ui/useChange';

import { AviatorPicker, type Pickable } from './AviatorPicker';

type Props = {
  aviators: readonly Pickable[];
  /** Those who start ticked. */
  suggested: readonly Pickable[];
};

function RemindDialog({ aviators, suggested, onClose }: Props & { onClose: () => void }) {
  const { unitId } = useUnit();
  const [chosen, setChosen] = useState(new Set(suggested.map(({ userId }) => userId)));
  const remind = useChange(() => api.units.remind(unitId, [...chosen]));
  const report = remind.data;

  return (
    <Dialog
      title="Remind by e-mail"
      wide={!report}
      closeLabel={report ? 'Done' : 'Cancel'}
      onClose={onClose}
      problem={remind.error?.message}
      onSubmit={() => remind.mutate()}
      action={
        !report && (
          <Button type="submit" variant="primary" busy={remind.isPending}>
            Remind {countOf(chosen.size, 'aviator')}
          </Button>
        )
      }
    >
      {!report && (
        <>
          <p>Each gets a list of what they have due or have yet to accept, at most once a day.</p>
          <AviatorPicker aviators={aviators} chosen={chosen} onChange={setChosen} />
        </>
      )}
      {report && report.sent.length > 0 && (
        <Notice>A reminder is on its way to {countOf(report.sent.length, 'aviator')}.</Notice>
      )}
      {report && report.alreadyReminded.length > 0 && (
        <Notice>Already reminded today: {report.alreadyReminded.join(', ')}.</Notice>
      )}
    </Dialog>
  );
}

export function RemindButton(props: Props) {
  return (
    <DialogButton
      variant="quiet"
      icon={notificationsOutline}
      dialog={(close) => <RemindDialog {...props} onClose={close} />}
    >
      Remind
    </DialogButton>
  );
}
