import { CATEGORY_LABELS, formatHours, type Tenths, TIME_FIELDS } from '@rotorbook/domain';

import type { PillProps } from '@/ui/Pill';

export function timePills(tenths: Tenths): PillProps[] {
  return TIME_FIELDS.filter((field) => tenths[field] > 0).map((field) => ({
    label: `${CATEGORY_LABELS[field]} ${formatHours(tenths[field])}`,
  }));
}
