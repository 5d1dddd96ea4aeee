import {
  type Aircraft,
  type EnteredPart,
  type FlightDraft,
  isBlankHours,
  partAfter,
  type PartDraft,
  withoutPart,
} from '@rotorbook/domain';
import { Fragment, useContext, useState } from 'react';
import type { FieldErrors } from 'react-hook-form';

import { TaskTicks } from '@/features/tasks';
import { confirm } from '@/store/confirmStore';
import { useLogbook } from '@/store/logbookStore';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { FormScrollContext } from '@/ui/FormScope';

import { type ChangeDraft, partChanger } from '../flightForm';
import { HoursCard } from '../hours/HoursCard';
import { TagFields } from '../tags/TagFields';
import { FlightTextField } from './FlightTextField';
import { CivilLeadCard, MoreDetails } from './MoreDetails';
import { PartsCard } from './PartsCard';
import { useDrawnSoFar } from './useDrawnSoFar';

const MAX_PARTS = 12;

type PartCardsProps = {
  parts: PartDraft[];
  entered: EnteredPart[];
  aircraft?: Aircraft;
  errors: FieldErrors<FlightDraft>['parts'];
  submitCount: number;
  onChange: ChangeDraft;
  onEnter: () => void;
};

/** The hours, tags and details of one part at a time. Most flights have only the one. */
export function PartCards(props: PartCardsProps) {
  const { parts, entered, aircraft, errors, submitCount, onChange, onEnter } = props;
  const scroll = useContext(FormScrollContext);
  const drawn = useDrawnSoFar(submitCount > 0);
  const [shownId, setShownId] = useState<string>();
  const [answeredSubmits, setAnsweredSubmits] = useState(submitCount);
  if (answeredSubmits !== submitCount) {
    setAnsweredSubmits(submitCount);
    setShownId(parts.find((_, place) => errors?.[place])?.id ?? shownId);
  }

  const place = Math.max(
    0,
    parts.findIndex(({ id }) => id === shownId),
  );
  const [part, flown] = [parts[place], entered[place]];
  if (!part || !flown) return null;

  const add = () => {
    const { flights, deleted } = useLogbook.getState();
    const taken = [...parts, ...flights, ...deleted.map(({ record }) => record)];
    const added = partAfter(parts.at(-1) ?? part, (id) => taken.some((each) => each.id === id));
    onChange((draft) => ({ parts: [...draft.parts, added] }));
    setShownId(added.id);
    scroll?.current?.scrollTo({ y: 0, animated: false });
  };

  const remove = async () => {
    const question = {
      title: `Remove part ${place + 1}?`,
      message: 'Its hours, tags and counts go with it.',
      confirmLabel: 'Remove part',
      destructive: true,
    };
    if (!isBlankHours(part.hours) && !(await confirm(question))) return;
    onChange((draft) => ({ parts: withoutPart(draft.parts, part.id) }));
    setShownId(parts[place - 1]?.id);
  };

  const shown = { part, errors: errors?.[place], onChange: partChanger(onChange, part.id) };
  const ofPart = parts.length > 1 ? `, part ${place + 1}` : '';
  const text = { parts, place, errors, onChange };
  const route = <FlightTextField field="route" {...text} />;

  return (
    <>
      {parts.length > 1 && (
        <PartsCard
          {...shown}
          entered={entered}
          wrong={parts.map((_, each) => Boolean(errors?.[each]))}
          aircraft={aircraft}
          onShow={setShownId}
          onRemove={remove}
        />
      )}
      <Fragment key={part.id}>
        {aircraft?.civil && <CivilLeadCard {...shown} route={route} />}
        <HoursCard
          {...shown}
          title={`Hours${ofPart}`}
          aircraft={aircraft}
          sortie={parts.map((each) => each.hours)}
          opening={drawn === 'firstRow'}
          onEnter={onEnter}
        >
          {parts.length < MAX_PARTS && (
            <Button
              label="Add duty or seat change"
              icon="add"
              variant="tinted"
              size="small"
              onPress={add}
            />
          )}
        </HoursCard>
        {drawn === 'all' && (
          <>
            <TaskTicks
              flight={flown}
              otherParts={entered.filter((other) => other !== flown)}
              onChange={({ tagIds, tagCounts }) => shown.onChange(() => ({ tagIds, tagCounts }))}
            />
            <Card>
              <TagFields {...shown} label={`Tags${ofPart}`} flown={flown} entered={entered} />
              <FlightTextField field="notes" {...text} />
            </Card>
            <MoreDetails
              {...shown}
              title={`More details${ofPart}`}
              flown={flown}
              route={aircraft?.civil ? null : route}
            />
          </>
        )}
      </Fragment>
    </>
  );
}
