import { TextField } from './TextField';

type Props = { label: string; value: string; onChangeText: (text: string) => void };

export function SearchField(props: Props) {
  return (
    <TextField
      {...props}
      unlabelled
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      enterKeyHint="search"
    />
  );
}
