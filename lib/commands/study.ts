import quizQuestions from '@/content/quiz-questions.json';
import { toIso } from '@/lib/rules/arithmetic';
import { checkDeadline, drawExam, examTimeLeft, markExam } from '@/lib/rules/exam';
import { gradeCard } from '@/lib/rules/flashcards';
import type { Draft } from '@/lib/schemas/assessment';
import type { QuizAttempt } from '@/lib/schemas/study';
import { newId } from '@/lib/services/clock';
import type { Command } from './command';

export const questionsOf = (chapterId: string) =>
  quizQuestions.filter((question) => question.chapterId === chapterId);

type FinishedQuiz = { chapterId: string; draft: Draft };

export const saveQuiz: Command<FinishedQuiz, QuizAttempt> = async (db, input, now) => {
  const { chapterId, draft } = input;
  const questions = questionsOf(chapterId);
  const attempt: QuizAttempt = {
    id: newId(),
    chapterId,
    mode: 'quiz',
    correct: questions.filter(({ id, correctIndex }) => draft.answers[id] === correctIndex).length,
    total: questions.length,
    durationMs: Math.max(0, now.wall - Date.parse(draft.text.startedAt ?? toIso(now.wall))),
    missed: [],
    createdAt: toIso(now.wall),
  };
  await db.save('attempts', attempt);
  await db.delete('drafts', draft.id);
  return attempt;
};

export const startExam: Command<void> = async (db, _, now) => {
  if (await db.latest('exams')) return;
  await db.save('exams', drawExam(newId(), quizQuestions, now, Math.random));
};

type ExamAnswer = { questionId: string; chosen: number };

export const answerExam: Command<ExamAnswer> = async (db, { questionId, chosen }, now) => {
  const exam = await db.latest('exams');
  if (!exam || !examTimeLeft(exam, now)) return;
  const questions = exam.questions.map((asked) =>
    asked.id === questionId ? { ...asked, chosen } : asked,
  );
  await db.save('exams', { ...checkDeadline(exam, now), questions });
};

export const submitExam: Command<'now' | 'if overdue'> = async (db, when, now) => {
  const exam = await db.latest('exams');
  if (!exam) return;
  if (when === 'if overdue' && examTimeLeft(exam, now))
    return db.save('exams', checkDeadline(exam, now));
  await db.save('attempts', markExam(exam, now));
  await db.delete('exams', exam.id);
};

/** `box` is the box that the card was shown in, so grading it twice moves it once. */
type Grade = { cardId: string; box: number; known: boolean };

export const gradeFlashcard: Command<Grade> = (db, { cardId, box, known }, now) =>
  db.save('flashcards', gradeCard(cardId, box, known, now.wall), true);
