import type { Day } from '@rotorbook/domain';
import type { Knex } from 'knex';

import type { User } from '../account/account.types';

const selectEnabled = (db: Knex) =>
  db('mail_reminders').join('users', 'users.id', 'user_id').where({ enabled: true });

/** Null until the aviator has chosen. */
export async function findChoice(db: Knex, userId: string): Promise<boolean | null> {
  const row = await db('mail_reminders').where({ user_id: userId }).first('enabled');
  return row?.enabled ?? null;
}

type Choice = { userId: string; enabled: boolean; checkedOn: Day };

/** `checkedOn` never goes back, so that switching off and on brings no second mail that day. */
export async function saveChoice(db: Knex, { userId, enabled, checkedOn }: Choice): Promise<void> {
  await db('mail_reminders')
    .insert({ user_id: userId, enabled, checked_on: checkedOn })
    .onConflict('user_id')
    .merge({
      enabled,
      checked_on: db.raw('greatest(mail_reminders.checked_on, excluded.checked_on)'),
    });
}

/** False when the token is nobody's. */
export async function disableByToken(db: Knex, token: string): Promise<boolean> {
  const own = db('mail_reminders').where({ unsubscribe_token: token });
  return (await own.update({ enabled: false })) > 0;
}

export function selectTimeZones(db: Knex): Promise<string[]> {
  return selectEnabled(db).distinct().pluck('time_zone');
}

/** Marks `day` as checked for a zone's aviators, and gives those for whom it was not yet. */
export async function claimDay(db: Knex, timeZone: string, day: Day): Promise<string[]> {
  const claimed: { user_id: string }[] = await db('mail_reminders')
    .where({ enabled: true })
    .where('checked_on', '<', day)
    .whereIn('user_id', db('users').where({ time_zone: timeZone }).select('id'))
    .update({ checked_on: day }, ['user_id']);
  return claimed.map((row) => row.user_id);
}

export function findRecipient(
  db: Knex,
  userId: string,
): Promise<(User & { token: string }) | undefined> {
  return selectEnabled(db)
    .where({ user_id: userId })
    .first('id', 'email', 'time_zone as timeZone', 'unsubscribe_token as token');
}
