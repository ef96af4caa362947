import { z } from 'zod';
import { momentSchema } from './run';

const instant = z.iso.datetime();

export const checklistStateSchema = z.object({
  itemId: z.string(),
  done: z.boolean(),
  note: z.string(),
  /** Typed text that is past the limit, kept until it is shortened. */
  overlongNote: z.string().nullable(),
  updatedAt: instant,
});

const askedSchema = z.object({
  id: z.string(),
  prompt: z.string(),
  options: z.array(z.string()),
  correctIndex: z.int(),
  explanation: z.string(),
  chosen: z.int().nullable(),
});

export const examSchema = z.object({
  id: z.string(),
  questions: z.array(askedSchema).min(1),
  deadline: instant,
  /** When the deadline was last checked against the clock. */
  checked: momentSchema,
});

export const attemptSchema = z.object({
  id: z.string(),
  chapterId: z.string().nullable(),
  mode: z.enum(['quiz', 'exam']),
  correct: z.int().min(0),
  total: z.int().min(1),
  durationMs: z.int().min(0),
  /** An exam's wrong and unanswered questions, for review. */
  missed: z.array(askedSchema),
  createdAt: instant,
});

export const flashcardStateSchema = z.object({
  cardId: z.string(),
  box: z.int().min(1).max(5),
  dueAt: instant,
});

/** `block` is the paragraph at the top of the screen and `within` how far into it, from 0 to 1. */
const placeSchema = z.object({ scrollY: z.number(), block: z.int().min(0), within: z.number() });

export const readingStateSchema = z.object({
  chapterId: z.string(),
  read: z.boolean(),
  /** False if the chapter was only ticked in the list. */
  opened: z.boolean(),
  ...placeSchema.shape,
});

export const bookmarkSchema = z.object({
  id: z.string(),
  chapterId: z.string(),
  excerpt: z.string(),
  createdAt: instant,
  ...placeSchema.shape,
});

export const achievementSchema = z.object({ id: z.string(), unlockedAt: instant });

export type ChecklistState = z.infer<typeof checklistStateSchema>;
export type AskedQuestion = z.infer<typeof askedSchema>;
export type Exam = z.infer<typeof examSchema>;
export type QuizAttempt = z.infer<typeof attemptSchema>;
export type FlashcardState = z.infer<typeof flashcardStateSchema>;
export type Place = z.infer<typeof placeSchema>;
export type Bookmark = z.infer<typeof bookmarkSchema>;
