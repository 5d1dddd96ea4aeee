import { ROSTER_SORTS, type RosterSort } from '@rotorbook/domain';

import { useAddressChoice } from '@/store/useAddress';

export function useRosterOrder() {
  const [by, setBy] = useAddressChoice('sort', ROSTER_SORTS, 'status');
  const [direction, setDirection] = useAddressChoice(
    'order',
    ['ascending', 'descending'],
    'ascending',
  );
  return {
    by,
    direction,
    /** For a column's heading. A second press turns the order round. */
    sortOn: (column: RosterSort) => ({
      direction: column === by ? direction : undefined,
      onPress() {
        setBy(column);
        setDirection(column === by && direction === 'ascending' ? 'descending' : '');
      },
    }),
  };
}
