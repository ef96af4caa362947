import { useState } from 'react';
import { LIMITS } from '@/constants/limits';
import type { useAutosave } from './useAutosave';

/** A note on a card: its text, saved as it is typed, and whether its field is showing. */
export function useNote<Input>(
  stored: string,
  { save, retry }: ReturnType<typeof useAutosave<Input>>,
  toInput: (text: string) => Input,
) {
  const [value, setValue] = useState(stored);
  const [open, setOpen] = useState(stored.length > LIMITS.note);
  function onChangeText(text: string) {
    setValue(text);
    save(toInput(text));
  }
  return {
    field: { value, retry, onChangeText },
    // A note that is not in the record must not look as if it were.
    expanded: open || !!retry || value.length > LIMITS.note,
    toggle: () => setOpen(!open),
  };
}
