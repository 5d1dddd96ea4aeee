import {
  CATEGORY_LABELS,
  type RequirementKind,
  type RequirementCategory,
  type TimeCategory,
} from '@rotorbook/domain';

import type { PickerOption } from '@/ui/PickerSheet';

function time(value: TimeCategory, detail?: string): PickerOption<RequirementCategory> {
  return { value, label: `${CATEGORY_LABELS[value]} time`, detail };
}

export function categoryOptions(kind: RequirementKind): PickerOption<RequirementCategory>[] {
  return [
    kind === 'currency'
      ? { value: 'total', label: 'Any flight' }
      : time('total', 'Day, night and simulator'),
    time('aircraft', 'Day and night, never the simulator'),
    { value: 'tag', label: 'Flights with a tag', detail: 'Hoist, sling load or any other task' },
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
  ];
}
