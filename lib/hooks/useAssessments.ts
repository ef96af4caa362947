import type { Tool } from '@/constants/vocabulary';
import { assessmentDraftId, deleteAssessment, saveAssessment } from '@/lib/commands/assessments';
import { blankDraft } from '@/lib/commands/drafts';
import { usePaged, useStored } from './useStored';
import { useWrite } from './useWrite';

/** What an editor opens with: its stored draft, or else the result that it edits. */
export const useAssessmentDraft = (tool: Tool, editOf: string | null) =>
  useStored(['assessment-draft', tool, editOf], async (db) => {
    const id = assessmentDraftId(tool, editOf);
    const draft = await db.get('drafts', id);
    if (draft) return draft;
    const source = editOf ? await db.get('assessments', editOf) : null;
    return {
      ...blankDraft(id),
      answers: source?.answers ?? {},
      text: { label: source?.label ?? '' },
    };
  });

export const useAssessmentHistory = (tool: Tool) =>
  usePaged(['assessments', tool], async (db, limit) => ({
    rows: await db.list('assessments', { scope: tool, limit }),
  }));

export const useAssessment = (id: string) =>
  useStored(['assessment', id], (db) => db.get('assessments', id));

export const useSaveAssessment = () => useWrite(saveAssessment);
export const useDeleteAssessment = () => useWrite(deleteAssessment);
