import { use, useRef } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { themed, usePalette } from '@/components/ui/appearance';
import { layout, Row } from '@/components/ui/layout';
import { FocusedFieldContext } from '@/components/ui/ScrollBody';
import { Txt, useTextStyle } from '@/components/ui/Txt';
import { radius, size, space } from '@/constants/tokens';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { overLimit } from '@/lib/rules/format';

export type TextFieldProps = TextInputProps & {
  label: string;
  value: string;
  /** Shows a counter. Longer text stays in the field, with a message. */
  limit?: number;
  /** Outer spaces count toward the limit. Otherwise they are trimmed on saving. */
  untrimmed?: boolean;
  hint?: string;
  error?: string;
  unlabelled?: boolean;
};

export function TextField(props: TextFieldProps) {
  const { label, limit, untrimmed, hint, error, unlabelled, ...input } = props;
  const styles = useStyles();
  const box = useRef<View>(null);
  const follow = use(FocusedFieldContext);
  const { lineHeight, ...text } = useTextStyle('body');
  const { length } = untrimmed ? input.value : input.value.trim();
  const problem = limit && length > limit ? overLimit(length, limit) : error;
  useAnnouncement(problem);

  return (
    <View ref={box} collapsable={false} style={styles.box}>
      {!unlabelled && <Txt kind="label">{label}</Txt>}
      <TextInput
        aria-label={label}
        placeholderTextColor={usePalette().muted}
        onFocus={() => follow?.(box.current)}
        onBlur={() => follow?.(null)}
        {...input}
        style={[
          styles.input,
          text,
          input.multiline && [styles.lines, { lineHeight }],
          !!problem && styles.wrong,
        ]}
      />
      {problem || hint || limit ? (
        <Row style={layout.top}>
          <Txt
            kind="caption"
            role={problem ? 'alert' : undefined}
            tone={problem ? 'error' : 'muted'}
            style={layout.grow}
          >
            {problem ?? hint}
          </Txt>
          {limit ? <Txt kind="caption">{`${length}/${limit}`}</Txt> : null}
        </Row>
      ) : null}
    </View>
  );
}

const useStyles = themed((palette) => ({
  box: { gap: space.xs },
  input: {
    minHeight: size.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.field,
    backgroundColor: palette.card,
  },
  lines: { minHeight: 84, maxHeight: 130, textAlignVertical: 'top' },
  wrong: { borderColor: palette.error },
}));
