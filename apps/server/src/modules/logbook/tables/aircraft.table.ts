import { aircraftKey } from '@rotorbook/domain';

import { column, type RecordTable } from './columns';

export const aircraftTable: RecordTable<'aircraft'> = {
  name: 'aircraft',
  fields: {
    archived: column('archived', 'boolean'),
    designation: column('designation'),
    simulator: column('simulator', 'boolean'),
    civil: column('civil', 'boolean'),
    class: column('class'),
    engine: column('engine'),
    engines: column('engines', 'int'),
    simulatesId: column('simulates_id', 'uuid'),
  },
  derived: {
    column: 'name_key',
    of: ({ deleted, designation }) => (deleted ? null : aircraftKey(designation)),
  },
};
