import { column, hours, json, type RecordTable } from './columns';

export const profileTable: RecordTable<'profile'> = {
  name: 'users',
  fields: {
    displayName: column('display_name'),
    rank: column('rank'),
    birthMonth: column('birth_month', 'int'),
    trainingStage: column('training_stage'),
    theme: column('theme'),
    dutyRoles: json('duty_roles'),
    sortieAdditionTenths: hours('sortie_addition_hrs'),
  },
};
