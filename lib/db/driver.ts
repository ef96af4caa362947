import type { TableName } from './tables';

/** `set_aside` keeps the text of unreadable rows that a later save replaced. */
export type StoredTable = TableName | 'set_aside';

export type StoredRow = { id: string; scope: string; rank: number; data: string };
export type Selection = { id?: string; scope?: string; limit?: number; offset?: number };

/** Raw rows. The repository calls a driver strictly one job at a time. */
export interface Driver {
  /** Highest rank first, then the most recently inserted. */
  select(table: StoredTable, selection: Selection): Promise<StoredRow[]>;
  /** An update keeps the row's place in the order. A second running run is refused. */
  put(table: StoredTable, row: StoredRow): Promise<void>;
  remove(table: StoredTable, where: Pick<Selection, 'id' | 'scope'>): Promise<void>;
  atomically(work: () => Promise<void>): Promise<void>;
  /** Empties every table and sets the erase mark, in one step. */
  wipe(): Promise<void>;
  /** Leaves no trace of deleted text in the file. */
  scrub(): Promise<void>;
  hasEraseMark(): Promise<boolean>;
  dropEraseMark(): Promise<void>;
}
