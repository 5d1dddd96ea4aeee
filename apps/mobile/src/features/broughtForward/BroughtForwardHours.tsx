import {
  CATEGORY_LABELS,
  MISSIONS,
  type BroughtForwardDraft,
  type TimeField,
} from '@rotorbook/domain';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { useLogbook } from '@/store/logbookStore';
import { Caption } from '@/ui/Caption';
import { Card } from '@/ui/Card';
import { FieldError } from '@/ui/FieldError';
import { FoldAway } from '@/ui/FoldAway';
import { Grid } from '@/ui/Grid';

import { TotalField } from './TotalField';

const FLYING: [TimeField, string][] = [
  ['day', 'Total minus night'],
  ['night', 'N + NG + NS'],
  ['nvg', 'NG, part of night'],
  ['nvs', 'NS, part of night'],
  ['hood', 'H, in day or night'],
  ['weather', 'W, in day or night'],
];

type BroughtForwardHoursProps = { onSubmit: () => void };

export function BroughtForwardHours({ onSubmit }: BroughtForwardHoursProps) {
  const { control } = useFormContext<BroughtForwardDraft>();
  const { errors } = useFormState({ control });
  const [aircraftId, tenths, duties, combat, danger] = useWatch({
    control,
    name: ['aircraftId', 'tenths', 'duties', 'combatTenths', 'imminentDangerTenths'],
  });
  const simulator = useLogbook((logbook) => logbook.aircraftById.get(aircraftId)?.simulator);
  // What was typed before a simulator was chosen stays in sight, so that it can be cleared.
  const flying =
    !simulator || [combat, danger, ...FLYING.map(([field]) => tenths[field])].some(Boolean);

  return (
    <>
      <Card title="Hours">
        <Grid>
          {flying &&
            FLYING.map(([field, hint]) => (
              <TotalField
                key={field}
                name={`tenths.${field}`}
                label={CATEGORY_LABELS[field]}
                hint={hint}
                onSubmit={onSubmit}
              />
            ))}
          <TotalField name="tenths.sim" label={CATEGORY_LABELS.sim} onSubmit={onSubmit} />
        </Grid>
      </Card>
      <FoldAway
        title={flying ? 'Duty and combat time' : 'Duty time'}
        summary="Optional: PC, IP and other totals"
        startsOpen={[combat, danger, ...duties.map((duty) => duty.tenths)].some(Boolean)}
        forceOpen={Boolean(errors.duties ?? errors.combatTenths ?? errors.imminentDangerTenths)}
      >
        <Caption>
          What you leave blank is taken from your logged flights up to that date. The rest shows as
          “Not itemized”.
        </Caption>
        <FieldError message={errors.duties?.root?.message ?? errors.duties?.message} />
        <Grid>
          {duties.map(({ dutyPosition }, index) => (
            <TotalField
              key={dutyPosition}
              name={`duties.${index}.tenths`}
              label={dutyPosition}
              onSubmit={onSubmit}
            />
          ))}
          {flying && <TotalField name="combatTenths" label={MISSIONS.C} onSubmit={onSubmit} />}
          {flying && (
            <TotalField name="imminentDangerTenths" label={MISSIONS.D} onSubmit={onSubmit} />
          )}
        </Grid>
      </FoldAway>
    </>
  );
}
