import factorFile from '@/content/severity-factors.json';
import { toIso } from '@/lib/rules/arithmetic';
import { describeSeverity, rateSeverity } from '@/lib/rules/severity';
import type { Answers, Incident } from '@/lib/schemas/assessment';
import { newId } from '@/lib/services/clock';
import type { Command } from './command';
import { actOnRun } from './runs';

type NewIncident = { title: string; picks: Answers; runId: string | null; draftId: string };

/** Notes a rating on its run's timeline, and gives the run's id if that run still exists. */
const tellRun: Command<{ runId: string | null; text: string }, string | null> = async (
  db,
  { runId, text },
  now,
) => {
  if (!runId || !(await db.get('runs', runId))) return null;
  await actOnRun(db, { runId, action: { type: 'mention', text } }, now);
  return runId;
};

export const saveIncident: Command<NewIncident> = async (db, input, now) => {
  const { factors, score, rating, unset } = rateSeverity(factorFile, input.picks);
  if (unset || rating === 'None') throw new Error('This rating cannot be saved.');
  const { title } = input;
  const text = `Severity rated ${describeSeverity({ rating, score })}: “${title}”`;
  const runId = await tellRun(db, { runId: input.runId, text }, now);
  const createdAt = toIso(now.wall);
  await db.save('incidents', { id: newId(), title, factors, score, rating, runId, createdAt });
  await db.delete('drafts', input.draftId);
};

export const deleteIncident: Command<Incident> = async (db, incident, now) => {
  const text = `Deleted the severity rating ${describeSeverity(incident)}: “${incident.title}”`;
  await tellRun(db, { runId: incident.runId, text }, now);
  await db.delete('incidents', incident.id);
};
