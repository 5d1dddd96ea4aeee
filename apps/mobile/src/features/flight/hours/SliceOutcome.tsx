import {
  CONDITIONS,
  enteredHours,
  type HoursContext,
  type HoursEntry,
  INSTRUMENT_SYMBOLS,
  instrumentLight,
} from '@rotorbook/domain';

import { Caption } from '@/ui/Caption';
import { Field } from '@/ui/Field';
import { Pill } from '@/ui/Pill';
import { Row } from '@/ui/Row';
import { Segments } from '@/ui/Segments';

import { timePills } from '../timePills';

const LIGHTS = [
  { value: 'day', label: 'By day' },
  { value: 'night', label: 'At night' },
] as const;

type SliceOutcomeProps = {
  hours: HoursEntry;
  context: HoursContext;
  onChange: (hours: HoursEntry) => void;
};

/** The categories that the 2408-12 slices fill, and the choice that the form leaves open. */
export function SliceOutcome({ hours, context, onChange }: SliceOutcomeProps) {
  const { tenths } = enteredHours(hours, context);
  const filled = timePills(tenths);
  return (
    <>
      {INSTRUMENT_SYMBOLS.map((symbol) => {
        const light = tenths.sim > 0 ? null : instrumentLight(hours, symbol, context);
        const question = `${CONDITIONS[symbol].meaning} was flown`;
        const hint = light === 'both' ? 'Some by day and some at night' : undefined;
        return (
          light && (
            <Field key={symbol} label={question} hint={hint}>
              <Segments
                label={question}
                options={LIGHTS}
                value={light}
                onChange={(chosen) =>
                  onChange({
                    ...hours,
                    atNight: { ...hours.atNight, [symbol]: chosen === 'night' },
                  })
                }
              />
            </Field>
          )
        );
      })}
      <Row wrap gap="xxs" role="group" aria-label="Logged as">
        <Caption>
          {filled.length > 0 ? 'Logged as ' : 'The conditions add up to the flight.'}
        </Caption>
        {filled.map((pill) => (
          <Pill key={pill.label} {...pill} />
        ))}
      </Row>
    </>
  );
}
