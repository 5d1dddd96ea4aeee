import {
  type AssignedSet,
  countOf,
  joinWords,
  type Membership,
  ownTwinsOf,
  unacceptedRequirements,
} from '@rotorbook/domain';
import { useState } from 'react';

import { StackScreen } from '@/shell/StackScreen';
import { useCloseScreen } from '@/shell/useCloseScreen';
import { syncNow } from '@/store/logbookActions';
import { useLogbook } from '@/store/logbookStore';
import { useApi } from '@/store/useServices';
import { Button } from '@/ui/Button';
import { Caption } from '@/ui/Caption';
import { Notice } from '@/ui/Notice';
import { RowGroup } from '@/ui/RowGroup';
import { SwitchRow } from '@/ui/SwitchRow';

import { SetRequirements } from './SetRequirements';
import { useMembershipChange } from './useMemberships';

const MOST_NAMED = 4;

function nameSome(requirements: readonly { name: string }[]): string {
  const names = [...new Set(requirements.map(({ name }) => name))];
  const more = names.splice(MOST_NAMED).length;
  return joinWords(more > 0 ? [...names, `${more} more`] : names);
}

type SetReviewProps = { set: AssignedSet; membership: Membership };

export function SetReview({ set, membership: { unitId, unitName, sets } }: SetReviewProps) {
  const { units } = useApi();
  const logbook = useLogbook((whole) => whole);
  const [retiring, setRetiring] = useState(true);
  const { change, busy, failure } = useMembershipChange(useCloseScreen());

  const news = sets.find(({ id }) => id === set.id)?.news ?? [];
  const waiting = unacceptedRequirements(set);
  const accepted = set.requirements.filter((each) => !waiting.includes(each));
  const isNew = set.acceptedVersion === 0;
  const twins = ownTwinsOf(set, logbook);

  const accept = () =>
    change(async () => {
      // The server carries dates over from its own copy of the logbook.
      await syncNow();
      const retire = retiring ? twins.map(({ id }) => id) : [];
      await units.acceptSet(unitId, set.id, { version: set.version, retire });
    }, `${set.name} is under Readiness`);
  const dismiss = () => change(() => units.dismissSetNews(unitId, set.id));

  const answer =
    isNew || waiting.length > 0 ? (
      <Button
        label={isNew ? 'Accept requirements' : 'Accept changes'}
        busy={busy}
        onPress={accept}
      />
    ) : (
      news.length > 0 && <Button label="Got it" busy={busy} onPress={dismiss} />
    );
  const dock = answer && (
    <>
      {failure ? <Notice tone="red" message={failure} /> : null}
      {answer}
    </>
  );

  return (
    <StackScreen title={set.name} subtitle={`Issued by ${unitName}`} dock={dock}>
      {news.length > 0 && <Notice title="Changed, and in force now" message={news.join('\n')} />}
      {twins.length > 0 && (
        <RowGroup>
          <SwitchRow
            title={`Retire ${countOf(twins.length, 'requirement')} of your own`}
            subtitle={`The set also has ${nameSome(twins)}. Your dates carry over.`}
            value={retiring}
            onChange={setRetiring}
          />
        </RowGroup>
      )}
      <SetRequirements title={isNew ? 'What it counts' : 'New or changed'} requirements={waiting} />
      <SetRequirements title="Accepted" requirements={accepted} />
      <Caption>
        Only the unit’s managers can change, prorate or waive these. Due dates, Mark done and
        starting points stay yours.
      </Caption>
    </StackScreen>
  );
}
