import { blankDraft } from '@/lib/commands/drafts';
import { useStored } from './useStored';

export const useStoredDraft = (id: string, owner?: string) =>
  useStored(['draft', id], async (db) => (await db.get('drafts', id)) ?? blankDraft(id, owner));
