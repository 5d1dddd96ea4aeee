import type { DayRange, Month, UnitHoursQuery } from '@rotorbook/domain';
import type { Knex } from 'knex';

type MonthlySum = { userId: string; designation: string; month: Month; tenths: number };

export async function selectMonthlySums(
  db: Knex,
  userIds: string[],
  { start, end }: DayRange,
  category: UnitHoursQuery['category'],
): Promise<MonthlySum[]> {
  const { rows } = await db.raw<{ rows: MonthlySum[] }>(
    `select asked.id as "userId", designation, to_char(month, 'YYYY-MM') as month, tenths
     from unnest(cast(:userIds as uuid[])) as asked (id)
     cross join lateral (
       select aircraft_id, date_trunc('month', cast(date as timestamp)) as month,
         cast(sum(:hours:) * 10 as int) as tenths
       from flights
       where user_id = asked.id and date between :start and :end and not deleted and :hours: > 0
       group by 1, 2
     ) as sums
     join aircraft on aircraft.user_id = asked.id and aircraft.id = aircraft_id
     where civil is false`,
    { userIds, start, end, hours: `${category}_hrs` },
  );
  return rows;
}
