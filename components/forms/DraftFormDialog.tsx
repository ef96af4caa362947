import { Dialog } from '@/components/ui/Dialog';
import { ReadFailure, Unreadable } from '@/components/ui/messages';
import { useDraft } from '@/lib/hooks/useDraft';
import { useStoredDraft } from '@/lib/hooks/useStoredDraft';
import type { Draft } from '@/lib/schemas/assessment';
import { FormDialog, type FormDialogProps } from './FormDialog';

type Props<Output> = Omit<FormDialogProps<Output>, 'onType' | 'onSubmit' | 'children'> & {
  /** Call `done` once the values are stored: it drops the draft and closes the dialog. */
  onSubmit: (values: Output, done: () => void) => void;
};

type LoadedProps<Output> = Props<Output> & { stored: Draft; unreadable: number };

function Loaded<Output>({ stored, unreadable, onSubmit, ...form }: LoadedProps<Output>) {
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
    >
      {unreadable > 0 && <Unreadable count={unreadable} />}
    </FormDialog>
  );
}

/** A form whose typing survives Cancel, Back and a kill. */
export function DraftFormDialog<Output>({
  name,
  owner,
  ...form
}: Props<Output> & { name: string; owner: string }) {
  const { data, error, unreadable, retry } = useStoredDraft(`${owner}/${name}`, owner);
  if (data) return <Loaded {...form} stored={data} unreadable={unreadable} />;
  return (
    error && (
      <Dialog title={form.title} onClose={form.onClose}>
        <ReadFailure error={error} retry={retry} />
      </Dialog>
    )
  );
}
