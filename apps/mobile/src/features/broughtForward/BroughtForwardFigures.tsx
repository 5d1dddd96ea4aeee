import {
  CARRIED_COUNTS,
  CARRIED_TIMES,
  CIVIL_LABELS,
  MISSIONS,
  type BroughtForwardDraft,
} from '@rotorbook/domain';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { useLogbook } from '@/store/logbookStore';
import { Caption } from '@/ui/Caption';
import { FieldError } from '@/ui/FieldError';
import { FoldAway } from '@/ui/FoldAway';
import { Grid } from '@/ui/Grid';

import { BroughtForwardHours } from './BroughtForwardHours';
import { TotalField, type SubmitProps } from './TotalField';

/** Every figure of an entry: its hours, and folded away its duty, combat and civil totals. */
export function BroughtForwardFigures({ onSubmit }: SubmitProps) {
  const { control } = useFormContext<BroughtForwardDraft>();
  const { errors } = useFormState({ control });
  const draft = useWatch({ control, compute: (values: BroughtForwardDraft) => values });
  const simulator = useLogbook(({ aircraftById }) => aircraftById.get(draft.aircraftId)?.simulator);

  const { sim, ...flown } = draft.hours.boxes;
  const missions = [draft.combatTenths, draft.imminentDangerTenths];
  const civil = Object.values({ ...draft.civilTenths, ...draft.civilCounts });
  // What was typed before a simulator was chosen stays in sight, so that it can be cleared.
  const flying = !simulator || [...Object.values(flown), ...missions, ...civil].some(Boolean);

  return (
    <>
      <BroughtForwardHours flying={flying} onSubmit={onSubmit} />
      <FoldAway
        title={flying ? 'Duty and combat time' : 'Duty time'}
        summary="PC, PI and IP totals give your PIC and SIC"
        startsOpen={[...missions, ...draft.duties.map((duty) => duty.tenths)].some(Boolean)}
        forceOpen={Boolean(errors.duties ?? errors.combatTenths ?? errors.imminentDangerTenths)}
      >
        <Caption>
          What you leave blank is taken from your logged flights up to that date. The rest shows as
          “Not itemized”.
        </Caption>
        <FieldError message={errors.duties?.root?.message ?? errors.duties?.message} />
        <Grid>
          {draft.duties.map(({ dutyPosition }, index) => (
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
      {flying && (
        <FoldAway
          title="Civil figures"
          summary="Cross-country, instruction and landings"
          startsOpen={civil.some(Boolean)}
          forceOpen={Boolean(errors.civilTenths ?? errors.civilCounts)}
        >
          <Caption>
            A DA 759 has none of these. A blank marks that civil total as incomplete, and 0 means
            none.
          </Caption>
          <Grid>
            {CARRIED_TIMES.map((figure) => (
              <TotalField
                key={figure}
                name={`civilTenths.${figure}`}
                label={CIVIL_LABELS[figure]}
                onSubmit={onSubmit}
              />
            ))}
            {CARRIED_COUNTS.map((figure) => (
              <TotalField
                key={figure}
                name={`civilCounts.${figure}`}
                label={CIVIL_LABELS[figure]}
                counted
                onSubmit={onSubmit}
              />
            ))}
          </Grid>
        </FoldAway>
      )}
    </>
  );
}
