import { toIso } from '@/lib/rules/arithmetic';
import { appraise } from '@/lib/rules/nextSteps';
import { reflects } from '@/lib/rules/posture';
import { TREND_LENGTH, trendOf } from '@/lib/rules/trend';
import type { PostureReport } from '@/lib/schemas/assessment';
import { newId } from '@/lib/services/clock';
import { latestResults } from './assessments';
import { isDoubleTap, type Command } from './command';

type Snapshot = { report: PostureReport; isNew: boolean };

/** With `reuse`, the last snapshot is returned for as long as it matches the latest results. */
export const takeSnapshot: Command<{ reuse: boolean }, Snapshot> = async (db, { reuse }, now) => {
  const results = await latestResults(db);
  if (!results.length) throw new Error('Complete at least one assessment.');

  const earlier = await db.list('reports', { limit: TREND_LENGTH - 1 });
  const last = earlier[0];
  if (last && reflects(last, results) && (reuse || isDoubleTap(last.createdAt, now))) {
    return { report: last, isNew: false };
  }

  const made = { id: newId(), ...appraise(results), createdAt: toIso(now.wall) };
  const report = { ...made, trend: trendOf([made, ...earlier]) };
  await db.save('reports', report);
  return { report, isNew: true };
};

export const deleteReport: Command<string> = (db, id) => db.delete('reports', id);
