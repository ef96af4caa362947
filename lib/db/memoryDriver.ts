import type { Driver, Selection, StoredRow, StoredTable } from './driver';

const matches = (row: StoredRow, { id, scope }: Selection) =>
  (id === undefined || row.id === id) && (scope === undefined || row.scope === scope);

/** The SQLite driver's twin, for tests. Rows are kept newest first and never changed in place. */
export function createMemoryDriver(): Driver {
  let store: Partial<Record<StoredTable, StoredRow[]>> = {};
  let eraseMark = false;
  const rowsOf = (table: StoredTable) => store[table] ?? [];

  return {
    async select(table, { limit = Infinity, offset = 0, ...where }) {
      return rowsOf(table)
        .filter((row) => matches(row, where))
        .sort((a, b) => b.rank - a.rank)
        .slice(offset, offset + limit);
    },
    async put(table, row) {
      const before = rowsOf(table);
      const rows = before.some(({ id }) => id === row.id)
        ? before.map((old) => (old.id === row.id ? row : old))
        : [row, ...before];
      if (table === 'runs' && rows.filter(({ scope }) => scope === 'running').length > 1) {
        throw new Error('UNIQUE constraint failed: runs.scope');
      }
      store = { ...store, [table]: rows };
    },
    async remove(table, where) {
      store = { ...store, [table]: rowsOf(table).filter((row) => !matches(row, where)) };
    },
    async atomically(work) {
      const before = store;
      try {
        await work();
      } catch (error) {
        store = before;
        throw error;
      }
    },
    async wipe() {
      store = {};
      eraseMark = true;
    },
    async scrub() {
      // Memory leaves no file behind.
    },
    hasEraseMark: async () => eraseMark,
    async dropEraseMark() {
      eraseMark = false;
    },
  };
}
