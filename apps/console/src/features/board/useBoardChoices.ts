import { BOARD_VIEWS, LABEL_KINDS } from '@rotorbook/domain';

import { useAddressChoice, useAddressText } from '@/store/useAddress';

export function useBoardChoices() {
  const [columns, setColumns] = useAddressChoice('columns', BOARD_VIEWS, 'issued');
  const [group, setGroup] = useAddressChoice('group', [...LABEL_KINDS, ''], '');
  const [sort, setSort] = useAddressText('sort');
  return { columns, setColumns, group: group || undefined, setGroup, sort, setSort };
}
