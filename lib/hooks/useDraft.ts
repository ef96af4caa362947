import { useCallback, useRef, useState } from 'react';
import { keepDraft } from '@/lib/commands/drafts';
import type { Draft } from '@/lib/schemas/assessment';
import { useAutosave } from './useAutosave';

/** A form's input, starting from its stored draft. It shows at once and is stored as it changes. */
export function useDraft(initial: Draft) {
  const [draft, setDraft] = useState(initial);
  const newest = useRef(initial);
  const { save, retry } = useAutosave(keepDraft);

  const replace = useCallback(
    (next: Draft) => {
      newest.current = next;
      setDraft(next);
      save(next);
    },
    [save],
  );
  const answer = useCallback(
    (id: string, value: number) =>
      replace({ ...newest.current, answers: { ...newest.current.answers, [id]: value } }),
    [replace],
  );
  const type = useCallback(
    (text: Draft['text']) =>
      replace({ ...newest.current, text: { ...newest.current.text, ...text } }),
    [replace],
  );
  const clear = useCallback(() => replace({ ...newest.current, answers: {}, text: {} }), [replace]);

  return { draft, answer, type, clear, retry };
}
