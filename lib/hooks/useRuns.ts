import { actOnRun, deleteRun, startRun, wholeRun } from '@/lib/commands/runs';
import { runDocument } from '@/lib/documents/runDocument';
import { clock } from '@/lib/services/clock';
import { useAutosave } from './useAutosave';
import { readStored, usePaged, useStored } from './useStored';
import { useWrite } from './useWrite';

/** Every open run, the running one first, and the finished runs as `rows`. */
export const useRunList = () =>
  usePaged(['runs'], async (db, limit) => ({
    open: [
      ...(await db.list('runs', { scope: 'running' })),
      ...(await db.list('runs', { scope: 'paused' })),
    ],
    rows: await db.list('runs', { scope: 'finished', limit }),
  }));

export const useRunningRun = () => useStored(['running-run'], (db) => db.latest('runs', 'running'));

export const useRun = (runId: string) =>
  useStored(['run', runId], async (db) => {
    const run = await db.get('runs', runId);
    return run && { run, severity: await db.latest('incidents', runId) };
  });

/** Newest first. */
export const useTimeline = (runId: string) =>
  usePaged(
    ['timeline', runId],
    async (db, limit) => ({ rows: await db.list('timeline', { scope: runId, limit }) }),
    30,
  );

export const useStartRun = () => useWrite(startRun);
export const useActOnRun = () => useWrite(actOnRun);
export const useAutosaveOnRun = () => useAutosave(actOnRun);
export const useDeleteRun = () => useWrite(deleteRun);

export async function readRunDocument(runId: string) {
  const { value, unreadable } = await readStored((db) => wholeRun(db, runId));
  return runDocument(value, unreadable, clock.now());
}
