import { tagKey } from '@rotorbook/domain';

import { column, type RecordTable } from './columns';

export const tagTable: RecordTable<'tag'> = {
  name: 'tags',
  fields: { archived: column('archived', 'boolean'), name: column('name'), color: column('color') },
  derived: { column: 'name_key', of: ({ deleted, name }) => (deleted ? null : tagKey(name)) },
};
