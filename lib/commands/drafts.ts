import type { Draft } from '@/lib/schemas/assessment';
import type { Command } from './command';

export const blankDraft = (id: string, owner = ''): Draft => ({ id, owner, answers: {}, text: {} });

const isBlank = ({ answers, text }: Draft) =>
  !Object.keys(answers).length && !Object.values(text).some(Boolean);

export const keepDraft: Command<Draft> = (db, draft) =>
  isBlank(draft) ? db.delete('drafts', draft.id) : db.save('drafts', draft);
