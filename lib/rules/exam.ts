import type { QuizQuestion } from '@/lib/schemas/content';
import type { Exam, QuizAttempt } from '@/lib/schemas/study';
import { clamp, MINUTE, toIso } from './arithmetic';

export const EXAM_QUESTIONS = 30;
export const EXAM_MS = 30 * MINUTE;

export function drawExam(
  id: string,
  pool: readonly QuizQuestion[],
  now: number,
  random: () => number,
): Exam {
  const questions = pool
    .map((question) => ({ question, lot: random() }))
    .sort((a, b) => a.lot - b.lot)
    .slice(0, EXAM_QUESTIONS)
    .map(({ question }) => ({ ...question, chosen: null }));
  return { id, questions, deadline: toIso(now + EXAM_MS) };
}

export const examTimeLeft = (exam: Exam, now: number) =>
  clamp(Date.parse(exam.deadline) - now, 0, EXAM_MS);

export const unanswered = (questions: Exam['questions']) =>
  questions.filter(({ chosen }) => chosen === null).length;

export function markExam(exam: Exam, now: number): QuizAttempt {
  const missed = exam.questions.filter(({ chosen, correctIndex }) => chosen !== correctIndex);
  return {
    id: exam.id,
    chapterId: null,
    mode: 'exam',
    correct: exam.questions.length - missed.length,
    total: exam.questions.length,
    durationMs: EXAM_MS - examTimeLeft(exam, now),
    missed,
    createdAt: toIso(Math.min(now, Date.parse(exam.deadline))),
  };
}
