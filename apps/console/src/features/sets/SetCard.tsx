import {
  awaitsAcceptance,
  describeSetSize,
  formatCount,
  type RequirementSet,
} from '@rotorbook/domain';

import { StatusPill } from '@/features/roster';
import { api } from '@/services/api';
import { type RosterMember, useUnit } from '@/store/useUnits';
import { Card } from '@/ui/Card';
import { ConfirmButton } from '@/ui/ConfirmButton';
import { DialogButton } from '@/ui/DialogButton';
import { Disclosure } from '@/ui/Disclosure';
import { Layout } from '@/ui/Layout';

import { AssignDialog, WITHDRAWAL } from './AssignDialog';
import { SetContents } from './SetContents';
import { SetDialog } from './SetDialog';

type Props = { set: RequirementSet; aviators: readonly RosterMember[] };

export function SetCard({ set, aviators }: Props) {
  const { unitId } = useUnit();
  const standings = aviators.flatMap(({ sets }) => sets.filter(({ id }) => id === set.id));
  const waiting = standings.filter(awaitsAcceptance).length;
  const accepted = standings.length - waiting;

  const actions = (
    <>
      <ConfirmButton
        label="Delete"
        title={`Delete ${set.name}?`}
        confirmLabel="Delete set"
        onConfirm={() => api.units.deleteSet(unitId, set.id)}
      >
        <p>It is withdrawn from everyone who has it. {WITHDRAWAL}</p>
      </ConfirmButton>
      <DialogButton variant="quiet" dialog={(close) => <SetDialog copyOf={set} onClose={close} />}>
        Copy
      </DialogButton>
      <DialogButton variant="quiet" dialog={(close) => <SetDialog set={set} onClose={close} />}>
        Edit
      </DialogButton>
      <DialogButton
        dialog={(close) => <AssignDialog set={set} aviators={aviators} onClose={close} />}
      >
        Assign
      </DialogButton>
    </>
  );
  return (
    <Card title={set.name} note={describeSetSize(set.requirements)} actions={actions}>
      <Layout as="row">
        {accepted > 0 && <StatusPill status="green" label={`${formatCount(accepted)} accepted`} />}
        {waiting > 0 && <StatusPill status="grey" label={`${formatCount(waiting)} not accepted`} />}
        {standings.length === 0 && <StatusPill status="grey" label="Not assigned yet" />}
      </Layout>
      <Disclosure label="What it counts">
        <SetContents requirements={set.requirements} />
      </Disclosure>
    </Card>
  );
}
