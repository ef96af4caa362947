import { awardAchievements } from '@/lib/commands/achievements';
import type { Command } from '@/lib/commands/command';
import { bankRunningRun } from '@/lib/commands/runs';
import { submitExam } from '@/lib/commands/study';
import { getRepository } from '@/lib/db/connection';
import { visit } from '@/lib/rules/streak';
import { wallTime } from '@/lib/services/clock';
import { removeExports } from '@/lib/services/exporter';
import { toast } from '@/lib/services/toast';
import { changeSettings, currentSettings, eraseSettings } from '@/lib/stores/settings';
import { commit, reportFailure } from './commit';

const reportFailedErase = () => toast.failed('Could not erase everything. Try again.');

/**
 * The database is marked as erased until the notice is accepted anew, and a launch that finds
 * the mark erases again. So an interruption at any point leaves nothing behind.
 */
export async function eraseEverything() {
  const repository = await getRepository();
  await repository.clearAll().catch(reportFailedErase);
  if (!repository.isErased()) return;
  // This returns the app to the notice. The screens go, and their cached reads with them.
  await eraseSettings().then(removeExports).catch(reportFailedErase);
}

let launch: Promise<void> | undefined;

/** Opens the database, and clears what the last launch left: exports, or an unfinished erase. */
export function openStorage() {
  return (launch ??= getRepository().then(async (repository) => {
    if (repository.isErased()) return eraseEverything();
    // A file that will not go now is tried again at the next export.
    await Promise.resolve()
      .then(removeExports)
      .catch(() => undefined);
  }));
}

export async function acceptNotice() {
  await openStorage();
  await (await getRepository()).startAfresh();
  await changeSettings((old) => ({ ...visit(old, wallTime()), disclaimerAccepted: true }));
}

const catchUp: Command<void> = async (db, _, now) => {
  await bankRunningRun(db, undefined, now);
  await submitExam(db, 'if overdue', now);
  await awardAchievements(
    db,
    { changed: 'anything', bestStreak: currentSettings().bestStreak },
    now,
  );
};

/** For each opening of the app, and each return to the front. */
export async function recordVisit() {
  await changeSettings((old) => (old.disclaimerAccepted ? visit(old, wallTime()) : {}));
  // A database that will not open has a screen of its own.
  const isOpen = await openStorage().then(
    () => true,
    () => false,
  );
  if (isOpen) await commit(catchUp, undefined).catch(reportFailure);
}
