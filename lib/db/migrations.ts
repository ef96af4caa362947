import type { SQLiteDatabase } from 'expo-sqlite';

const recordTable = (name: string) => `
  CREATE TABLE ${name} (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    scope TEXT NOT NULL,
    rank INTEGER NOT NULL,
    data TEXT NOT NULL
  );
  CREATE INDEX ${name}_by_scope ON ${name} (scope, rank);
  CREATE INDEX ${name}_by_rank ON ${name} (rank);`;

/** Entry N takes format N to N + 1. A released entry never changes: append a new one. */
const MIGRATIONS = [
  [
    'assessments',
    'reports',
    'incidents',
    'drafts',
    'runs',
    'timeline',
    'checklist',
    'attempts',
    'exams',
    'flashcards',
    'reading',
    'bookmarks',
    'achievements',
    'set_aside',
  ]
    .map(recordTable)
    .join('') + `CREATE UNIQUE INDEX one_running_run ON runs (scope) WHERE scope = 'running';`,
];

export async function migrate(db: SQLiteDatabase, migrations: readonly string[] = MIGRATIONS) {
  const row = await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new Error(
      'Your data was saved by a newer version of this app. Update the app to open it.',
    );
  }
  if (version === migrations.length) return;
  await db.withTransactionAsync(() =>
    db.execAsync(
      [...migrations.slice(version), `PRAGMA user_version = ${migrations.length};`].join('\n'),
    ),
  );
}
