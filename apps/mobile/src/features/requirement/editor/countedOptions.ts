import {
  CATEGORY_LABELS,
  MEASURES,
  type Measure,
  type RequirementCategory,
  type RequirementDraft,
  type RequirementKind,
  type TimeCategory,
} from '@rotorbook/domain';

import type { PickerOption } from '@/ui/PickerSheet';

type CountMeasure = Exclude<Measure, 'hours'>;

/** One choice stands for two fields: a category of hours, or something that is counted. */
export type Counted = RequirementCategory | CountMeasure;

const isCount = (counted: Counted): counted is CountMeasure =>
  MEASURES.some((measure) => measure === counted);

export function fieldsOfCounted(counted: Counted): Pick<RequirementDraft, 'measure' | 'category'> {
  if (!isCount(counted)) return { measure: 'hours', category: counted };
  return { measure: counted, category: counted === 'iterations' ? 'tag' : 'total' };
}

function time(value: TimeCategory, detail?: string): PickerOption<Counted> {
  return { value, label: `${CATEGORY_LABELS[value]} time`, detail };
}

export function countedOptions(kind: RequirementKind): PickerOption<Counted>[] {
  return [
    kind === 'currency'
      ? { value: 'total', label: 'Any flight' }
      : time('total', 'Day, night and simulator'),
    time('aircraft', 'Day and night, without the simulator'),
    { value: 'tag', label: 'Flights with a tag', detail: 'Hoist, sling load or any other' },
    { value: 'iterations', label: 'Iterations of a tag', detail: 'The times that it was done' },
    time('nvg'),
    time('nvs'),
    time('night_vision', 'NVG and NVS together'),
    time('night', 'Aided or not'),
    time('unaided_night', 'Night less NVG and NVS'),
    time('day'),
    time('hood'),
    time('weather'),
    time('instrument', 'Hood and weather together'),
    time('sim'),
    { value: 'flights', label: 'Number of flights' },
    { value: 'landings', label: 'Landings', detail: 'Day and night together' },
    { value: 'night_landings', label: 'Night landings' },
    { value: 'approaches', label: 'Approaches' },
    { value: 'holds', label: 'Holds' },
    { value: 'nvg_operations', label: 'NVG operations' },
  ];
}
