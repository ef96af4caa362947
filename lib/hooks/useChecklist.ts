import { changeChecklistItem } from '@/lib/commands/checklist';
import { useAutosave } from './useAutosave';
import { useStored } from './useStored';
import { useWrite } from './useWrite';

export const useChecklistStates = () =>
  useStored(['checklist'], async (db) =>
    Object.fromEntries((await db.list('checklist')).map((state) => [state.itemId, state])),
  );

export const useTickChecklistItem = () => useWrite(changeChecklistItem);
export const useChecklistNote = () => useAutosave(changeChecklistItem);
