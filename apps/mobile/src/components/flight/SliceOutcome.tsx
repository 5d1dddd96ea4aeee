import {
  CATEGORY_LABELS,
  enteredTenths,
  formatHours,
  type HoursEntry,
  instrumentLight,
  TIME_FIELDS,
} from '@rotorbook/domain';

import { Field } from '@/components/ui/Field';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';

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
  const tenths = enteredTenths(hours, simulator);
  const filled = TIME_FIELDS.filter((field) => tenths[field] > 0);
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
        <Text variant="caption" tone="secondary">
          {filled.length > 0 ? 'Logged as ' : 'The conditions add up to the flight.'}
        </Text>
        {filled.map((field) => (
          <Pill key={field} label={`${CATEGORY_LABELS[field]} ${formatHours(tenths[field])}`} />
        ))}
      </Row>
    </>
  );
}
