import { aircraftKey } from '@rotorbook/domain';

import { column, type RecordTable } from './columns';

export const aircraftTable: RecordTable<'aircraft'> = {
  name: 'aircraft',
  fields: {
    archived: column('archived', 'boolean'),
    designation: column('designation'),
    simulator: column('simulator', 'boolean'),
  },
  derived: {
    column: 'name_key',
    of: ({ deleted, designation }) => (deleted ? null : aircraftKey(designation)),
  },
};
