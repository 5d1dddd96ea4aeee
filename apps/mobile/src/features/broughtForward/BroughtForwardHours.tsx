import {
  formatHours,
  inEntryMode,
  MODE_BOXES,
  simulatorPartners,
  workOutDraftHours,
  type BroughtForwardDraft,
  type EntryMode,
  type TotalBox,
} from '@rotorbook/domain';
import { useFormContext, useWatch } from 'react-hook-form';

import { useLogbook } from '@/store/logbookStore';
import { Caption } from '@/ui/Caption';
import { Card } from '@/ui/Card';
import { Grid } from '@/ui/Grid';
import { Notice } from '@/ui/Notice';
import { Segments } from '@/ui/Segments';

import { TotalField, type SubmitProps } from './TotalField';

const MODES = [
  { value: 'category', label: 'By category' },
  { value: 'condition', label: 'By condition' },
] as const;

const GUIDES: Record<EntryMode, string> = {
  category:
    'Type the totals that you have, and the rest is worked out. Night includes NVG and NVS.',
  condition: 'Type the totals that you have, and the rest is worked out. Each hour has one symbol.',
};

const BOXES: Record<TotalBox, [label: string, symbol?: string]> = {
  total: ['Total'],
  day: ['Day'],
  night: ['Night'],
  D: ['Day', 'D'],
  DS: ['Day system', 'DS'],
  N: ['Unaided night', 'N'],
  nvg: ['NVG', 'NG'],
  nvs: ['NVS', 'NS'],
  hood: ['Hood', 'H'],
  weather: ['Weather', 'W'],
  sim: ['Sim'],
};

export function BroughtForwardHours({ flying, onSubmit }: SubmitProps & { flying: boolean }) {
  const { control, setValue } = useFormContext<BroughtForwardDraft>();
  const [aircraftId, hours] = useWatch({ control, name: ['aircraftId', 'hours'] });
  const { mode, boxes } = hours;
  const { figures } = workOutDraftHours(hours);

  const fieldOf = (box: TotalBox) => {
    const [label, symbol] = BOXES[box];
    const isWorkedOut = boxes[box] === '' && figures[box] > 0;
    const usualHint = box === 'total' ? 'Without simulator' : undefined;
    return (
      <TotalField
        key={box}
        name={`hours.boxes.${box}`}
        label={mode === 'condition' && symbol ? `${symbol} · ${label}` : label}
        placeholder={isWorkedOut ? formatHours(figures[box]) : undefined}
        hint={isWorkedOut ? 'Worked out' : usualHint}
        onSubmit={onSubmit}
      />
    );
  };
  return (
    <Card title="Hours">
      {flying && (
        <>
          <Segments
            label="Totals are listed"
            options={MODES}
            value={mode}
            onChange={(chosen) => setValue('hours', inEntryMode(hours, chosen))}
          />
          <Caption>{GUIDES[mode]}</Caption>
        </>
      )}
      <Grid>{flying ? MODE_BOXES[mode].map(fieldOf) : fieldOf('sim')}</Grid>
      {figures.sim > 0 && <OtherSimTotals aircraftId={aircraftId} />}
    </Card>
  );
}

/** The same simulator hours could be typed under the aircraft and again under its simulator. */
function OtherSimTotals({ aircraftId }: { aircraftId: string }) {
  const { aircraft, broughtForward } = useLogbook();
  return simulatorPartners(aircraft, aircraftId).map(({ id, designation }) => {
    const sim = broughtForward.find((entry) => entry.aircraftId === id)?.tenths.sim;
    return sim ? (
      <Notice
        key={id}
        tone="amber"
        message={`${formatHours(sim)} sim hours are already brought forward under ${designation}. These are added to them.`}
      />
    ) : null;
  });
}
