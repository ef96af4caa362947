import { newId } from '@/lib/services/clock';
import type { Driver, StoredRow } from './driver';
import { tables, type Records, type TableName } from './tables';

type ListOptions = { scope?: string; limit?: number };

function decode<Name extends TableName>(table: Name, row: StoredRow): Records[Name] | null {
  try {
    return tables[table].schema.parse(JSON.parse(row.data));
  } catch {
    return null;
  }
}

/** Typed access for one read or one transaction. It notes what it read, changed and passed over. */
export function createSession(driver: Driver) {
  const readFrom = new Set<TableName>();
  const changed = new Set<TableName>();
  const unreadable = new Set<string>();

  function readable<Name extends TableName>(table: Name, rows: StoredRow[]) {
    readFrom.add(table);
    return rows.flatMap((row) => {
      const record = decode(table, row);
      if (!record) unreadable.add(`${table}/${row.id}`);
      return record ? [record] : [];
    });
  }

  /** Newest first, by the order of saving. Unreadable rows do not use up the limit. */
  async function list<Name extends TableName>(table: Name, { scope, limit }: ListOptions = {}) {
    const records: Records[Name][] = [];
    for (let offset = 0; ;) {
      const wanted = limit === undefined ? undefined : limit - records.length;
      const rows = await driver.select(table, { scope, limit: wanted, offset });
      records.push(...readable(table, rows));
      if (rows.length !== wanted || records.length === limit) return records;
      offset += rows.length;
    }
  }

  const reader = {
    list,
    async get<Name extends TableName>(table: Name, id: string): Promise<Records[Name] | null> {
      return readable(table, await driver.select(table, { id }))[0] ?? null;
    },
    async latest<Name extends TableName>(
      table: Name,
      scope?: string,
    ): Promise<Records[Name] | null> {
      return (await list(table, { scope, limit: 1 }))[0] ?? null;
    },
  };

  const writer = {
    ...reader,
    /** Inserts or updates. With `asNewest`, an update also moves to the head of the list. */
    async save<Name extends TableName>(table: Name, record: Records[Name], asNewest = false) {
      const valid = tables[table].schema.parse(record);
      const { id, scope = '', rank = 0 } = tables[table].file(valid);
      const [old] = await driver.select(table, { id });
      if (old && !decode(table, old)) {
        await driver.put('set_aside', { ...old, id: `${table}/${id}/${newId()}`, scope: table });
      }
      if (old && asNewest) await driver.remove(table, { id });
      await driver.put(table, { id, scope, rank, data: JSON.stringify(valid) });
      changed.add(table);
    },
    async delete(table: TableName, which: string | { scope: string }) {
      await driver.remove(table, typeof which === 'string' ? { id: which } : which);
      changed.add(table);
    },
    /** Files a scope's unreadable rows under another scope, with their text untouched. */
    async refileUnreadable(table: TableName, from: string, to: string) {
      for (const row of await driver.select(table, { scope: from })) {
        if (!decode(table, row)) await driver.put(table, { ...row, scope: to });
      }
    },
  };

  return { reader, writer, readFrom, changed, unreadable };
}

export type Session = ReturnType<typeof createSession>;
export type Reader = Session['reader'];
export type Writer = Session['writer'];
