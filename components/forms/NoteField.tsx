import { RetrySave } from '@/components/ui/messages';
import { LIMITS } from '@/constants/limits';
import { TextField, type TextFieldProps } from './TextField';

type Props = Omit<TextFieldProps, 'label'> & { about: string; retry: (() => void) | null };

/** A note that is saved as it is typed. */
export function NoteField({ about, retry, ...field }: Props) {
  return (
    <>
      <TextField
        {...field}
        multiline
        untrimmed
        unlabelled
        label={`Note on: ${about}`}
        placeholder="Add a note"
        hint={retry ? undefined : 'Saves as you type'}
        limit={LIMITS.note}
      />
      <RetrySave retry={retry} />
    </>
  );
}
