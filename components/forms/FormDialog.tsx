import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { Dialog, type DialogProps } from '@/components/ui/Dialog';
import { TextField, type TextFieldProps } from './TextField';

type Typed = Record<string, string>;

export type FormDialogProps<Output> = Pick<
  DialogProps,
  'title' | 'message' | 'onClose' | 'children'
> & {
  schema: z.ZodType<Output, Typed>;
  fields: Record<string, Omit<TextFieldProps, 'value'>>;
  initial?: Typed;
  confirmLabel: string;
  danger?: boolean;
  onType?: (typed: Typed) => void;
  onSubmit: (values: Output) => void;
  /** Shown under the fields while the input is valid. */
  preview?: (values: Output) => ReactNode;
};

/** A dialog of text fields, checked by one schema. */
export function FormDialog<Output>(props: FormDialogProps<Output>) {
  const {
    schema,
    fields,
    initial,
    confirmLabel,
    danger,
    onType,
    onSubmit,
    preview,
    children,
    ...dialog
  } = props;
  const { control, handleSubmit } = useForm<Typed, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: Object.fromEntries(
      Object.keys(fields).map((name) => [name, initial?.[name] ?? '']),
    ),
  });
  const checked = schema.safeParse(useWatch({ control }));
  const submit = () => handleSubmit((values) => onSubmit(values))();

  return (
    <Dialog
      {...dialog}
      confirm={{ label: confirmLabel, danger, blocked: !checked.success, onPress: submit }}
    >
      {Object.entries(fields).map(([name, input], index) => (
        <Controller
          key={name}
          name={name}
          control={control}
          render={({ field, fieldState }) => (
            <TextField
              autoFocus={index === 0}
              onSubmitEditing={input.multiline ? undefined : submit}
              {...input}
              value={field.value}
              error={fieldState.error?.message}
              onChangeText={(text) => {
                field.onChange(text);
                onType?.({ [name]: text });
              }}
            />
          )}
        />
      ))}
      {checked.success && preview?.(checked.data)}
      {children}
    </Dialog>
  );
}
