import type { Knex } from 'knex';
import type PgBoss from 'pg-boss';

/** Knex refuses `undefined`, even inside an object, where pg takes it for null. */
function bindingOf(value: Knex.Value = null): Knex.Value {
  return value?.constructor === Object ? JSON.stringify(value) : value;
}

/** Lends pg-boss our connections, or one transaction, so that it opens none of its own. */
export function bossDatabase(db: Knex): PgBoss.Db {
  return {
    executeSql(text, values?: Knex.Value[]) {
      // Its scripts begin a transaction, and would leave the connection in it if they failed.
      if (!values) return db.transaction((trx) => trx.raw(text));
      const bindings: Knex.Value[] = [];
      const sql = text.replace(/\$(\d+)/g, (_placeholder, position: string) => {
        bindings.push(bindingOf(values[Number(position) - 1]));
        return '?';
      });
      return db.raw(sql, bindings);
    },
  };
}
