import { openDatabaseAsync } from 'expo-sqlite';
import type { Driver, Selection, StoredRow } from './driver';
import { completeFilePool } from './filePool';
import { migrate } from './migrations';

export const DATABASE_FILE = 'toolkit.db';

/** The erase mark is this table's existence, so an erased database holds no row at all. */
const ERASE_MARK = 'erase_mark';

function filter({ id, scope }: Selection): [sql: string, ...values: string[]] {
  if (id !== undefined) return ['WHERE id = ?', id];
  return scope === undefined ? [''] : ['WHERE scope = ?', scope];
}

export async function openSqliteDriver(): Promise<Driver> {
  // A first launch has no pool yet. Any other fault stops the opening too, which names it.
  await completeFilePool().catch(() => undefined);
  const db = await openDatabaseAsync(DATABASE_FILE);
  // No WAL: with the default journal, this overwrites deleted text at once.
  await db.execAsync('PRAGMA secure_delete = ON');
  // A damaged file fails here, by name. A prepared statement would hide the cause.
  await db.execAsync('SELECT count(*) FROM sqlite_master');
  await migrate(db);

  async function tableNames() {
    const rows = await db.getAllAsync<{ name: string }>(
      `SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%'`,
    );
    return rows.map(({ name }) => name);
  }

  return {
    select(table, selection) {
      const [where, ...values] = filter(selection);
      return db.getAllAsync<StoredRow>(
        `SELECT id, scope, rank, data FROM ${table} ${where}
         ORDER BY rank DESC, seq DESC LIMIT ? OFFSET ?`,
        [...values, selection.limit ?? -1, selection.offset ?? 0],
      );
    },
    async put(table, { id, scope, rank, data }) {
      await db.runAsync(
        `INSERT INTO ${table} (id, scope, rank, data) VALUES (?, ?, ?, ?)
         ON CONFLICT (id) DO UPDATE
         SET scope = excluded.scope, rank = excluded.rank, data = excluded.data`,
        [id, scope, rank, data],
      );
    },
    async remove(table, selection) {
      const [where, ...values] = filter(selection);
      await db.runAsync(`DELETE FROM ${table} ${where}`, values);
    },
    atomically: (work) => db.withTransactionAsync(work),
    async wipe() {
      const deletes = (await tableNames()).map((name) => `DELETE FROM "${name}";`).join('');
      await db.withTransactionAsync(() =>
        db.execAsync(`${deletes} CREATE TABLE IF NOT EXISTS ${ERASE_MARK} (unused);`),
      );
    },
    scrub: () => db.execAsync('VACUUM'),
    hasEraseMark: async () => (await tableNames()).includes(ERASE_MARK),
    dropEraseMark: () => db.execAsync(`DROP TABLE IF EXISTS ${ERASE_MARK}`),
  };
}
