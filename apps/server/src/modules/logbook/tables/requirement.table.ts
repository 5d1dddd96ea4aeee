import { column, hours, idList, json, type RecordTable } from './columns';

export const requirementTable: RecordTable<'requirement'> = {
  name: 'requirements',
  fields: {
    kind: column('kind'),
    name: column('name'),
    aircraftIds: idList('aircraft_ids'),
    category: column('category'),
    tagId: column('tag_id', 'uuid'),
    minTenths: hours('min_hours'),
    windowDays: column('window_days', 'int'),
    dueDate: column('due_date', 'date'),
    warnDays: column('warn_days', 'int'),
    countsSimulator: column('counts_simulator', 'boolean'),
    accumulate: column('accumulate', 'boolean'),
    span: column('span'),
    repeatMonths: column('repeat_months', 'int'),
    lastDoneOn: column('last_done_on', 'date'),
    createdOn: column('created_on', 'date'),
    adjustments: json('adjustments'),
  },
};
