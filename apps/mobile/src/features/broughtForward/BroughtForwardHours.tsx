import {
  formatHours,
  inEntryMode,
  MODE_BOXES,
  workOutDraftHours,
  type BroughtForwardDraft,
  type EntryMode,
  type TotalBox,
} from '@rotorbook/domain';
import { useFormContext, useWatch } from 'react-hook-form';

import { Caption } from '@/ui/Caption';
import { Card } from '@/ui/Card';
import { Grid } from '@/ui/Grid';
import { Segments } from '@/ui/Segments';

import { SimNotices } from './SimNotices';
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
  const hours = useWatch({ control, name: 'hours' });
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
      {figures.sim > 0 && <SimNotices />}
    </Card>
  );
}
