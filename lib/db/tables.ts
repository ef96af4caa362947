import type { z } from 'zod';
import {
  assessmentSchema,
  draftSchema,
  incidentSchema,
  reportSchema,
} from '@/lib/schemas/assessment';
import { runSchema, timelineEntrySchema } from '@/lib/schemas/run';
import {
  achievementSchema,
  attemptSchema,
  bookmarkSchema,
  checklistStateSchema,
  examSchema,
  flashcardStateSchema,
  readingStateSchema,
} from '@/lib/schemas/study';

/** Where a record is filed: `scope` is what lists filter by, `rank` what they sort by first. */
type Filing = { id: string; scope?: string; rank?: number };
type Definition<Item> = { schema: z.ZodType<Item>; file: (item: Item) => Filing };

const table = <Item>(schema: z.ZodType<Item>, file: (item: Item) => Filing): Definition<Item> => ({
  schema,
  file,
});

const definitions = {
  assessments: table(assessmentSchema, ({ id, tool }) => ({ id, scope: tool })),
  reports: table(reportSchema, ({ id }) => ({ id })),
  incidents: table(incidentSchema, ({ id, runId }) => ({ id, scope: runId ?? '' })),
  drafts: table(draftSchema, ({ id, owner }) => ({ id, scope: owner })),
  runs: table(runSchema, ({ id, state }) => ({ id, scope: state })),
  timeline: table(timelineEntrySchema, ({ id, runId, ageMs }) => ({
    id,
    scope: runId,
    rank: ageMs,
  })),
  checklist: table(checklistStateSchema, ({ itemId }) => ({ id: itemId })),
  attempts: table(attemptSchema, ({ id, mode }) => ({ id, scope: mode })),
  exams: table(examSchema, ({ id }) => ({ id })),
  flashcards: table(flashcardStateSchema, ({ cardId }) => ({ id: cardId })),
  reading: table(readingStateSchema, ({ chapterId }) => ({ id: chapterId })),
  bookmarks: table(bookmarkSchema, ({ id, chapterId }) => ({ id, scope: chapterId })),
  achievements: table(achievementSchema, ({ id }) => ({ id })),
};

export type TableName = keyof typeof definitions;
export type Records = { [Name in TableName]: z.infer<(typeof definitions)[Name]['schema']> };

export const tables: { [Name in TableName]: Definition<Records[Name]> } = definitions;
