import { enteredTenths, type HoursEntry, instrumentLight } from '@rotorbook/domain';

import { Caption } from '@/ui/Caption';
import { Field } from '@/ui/Field';
import { Pill } from '@/ui/Pill';
import { Row } from '@/ui/Row';
import { Segments } from '@/ui/Segments';

import { timePills } from '../useFlightPills';

const LIGHTS = [
  { value: 'day', label: 'By day' },
  { value: 'night', label: 'At night' },
] as const;
const LIGHT_QUESTION = 'Hood and weather were flown';

type SliceOutcomeProps = {
  hours: HoursEntry;
  simulator: boolean;
  onInstrumentAtNight: (atNight: boolean) => void;
};

/** The categories that the 2408-12 slices fill, and the one choice that the form leaves open. */
export function SliceOutcome({ hours, simulator, onInstrumentAtNight }: SliceOutcomeProps) {
  const filled = timePills(enteredTenths(hours, simulator));
  const light = simulator ? null : instrumentLight(hours);
  return (
    <>
      {light && (
        <Field label={LIGHT_QUESTION}>
          <Segments
            label={LIGHT_QUESTION}
            options={LIGHTS}
            value={light}
            onChange={(chosen) => onInstrumentAtNight(chosen === 'night')}
          />
        </Field>
      )}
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
