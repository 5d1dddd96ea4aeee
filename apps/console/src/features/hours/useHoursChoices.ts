import { UNIT_HOUR_CATEGORIES } from '@rotorbook/domain';

import { useAddressChoice } from '@/store/useAddress';

export const MONTH_SPANS = [6, 12, 24];

export function useHoursChoices() {
  const [months, setMonths] = useAddressChoice('months', MONTH_SPANS, 12);
  const [category, setCategory] = useAddressChoice('category', UNIT_HOUR_CATEGORIES, 'total');
  return { query: { months, category }, setMonths, setCategory };
}
