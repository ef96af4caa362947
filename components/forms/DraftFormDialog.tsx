import { useDraft } from '@/lib/hooks/useDraft';
import { useStoredDraft } from '@/lib/hooks/useStoredDraft';
import type { Draft } from '@/lib/schemas/assessment';
import { FormDialog, type FormDialogProps } from './FormDialog';

type Props<Output> = Omit<FormDialogProps<Output>, 'onType' | 'onSubmit'> & {
  /** Call `done` once the values are stored: it drops the draft and closes the dialog. */
  onSubmit: (values: Output, done: () => void) => void;
};

function Loaded<Output>({ stored, onSubmit, ...form }: Props<Output> & { stored: Draft }) {
  const { draft, type, clear } = useDraft(stored);
  const done = () => {
    clear();
    form.onClose();
  };
  return (
    <FormDialog
      {...form}
      initial={{ ...form.initial, ...draft.text }}
      onType={type}
      onSubmit={(values) => onSubmit(values, done)}
    />
  );
}

/** A form whose typing survives Cancel, Back and a kill. */
export function DraftFormDialog<Output>({
  name,
  owner,
  ...form
}: Props<Output> & { name: string; owner: string }) {
  const stored = useStoredDraft(`${owner}/${name}`, owner).data;
  return stored ? <Loaded {...form} stored={stored} /> : null;
}
