import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { themed } from '@/components/ui/appearance';
import { Glyph, type GlyphName } from '@/components/ui/Glyph';
import { layout, Row, Stack } from '@/components/ui/layout';
import { Tap, type TapProps } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { radius, space } from '@/constants/tokens';

type ChoiceProps = Omit<TapProps, 'children'> & { label: string; checked: boolean };

/** One of several answers that need a line or two each. */
export function OptionRow(props: ChoiceProps & { lead?: string; icon?: GlyphName }) {
  const { label, checked, lead, icon, ...tap } = props;
  const styles = useStyles();
  const tone = checked ? 'onSolid' : 'ink';
  return (
    <Tap
      role="radio"
      aria-checked={checked}
      {...tap}
      style={[styles.option, checked && styles.chosen]}
    >
      <Row>
        <Glyph
          name={icon ?? (checked ? 'radio-button-checked' : 'radio-button-unchecked')}
          size={20}
          tone={tone}
        />
        <Txt tone={tone} style={layout.grow}>
          {lead && <Txt kind="strong" tone={tone}>{`${lead}  `}</Txt>}
          {label}
        </Txt>
      </Row>
    </Tap>
  );
}

export function OptionGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Stack role="radiogroup" aria-label={label} style={useStyles().group}>
      {children}
    </Stack>
  );
}

export function CheckRow(props: ChoiceProps & { icon?: GlyphName; children?: ReactNode }) {
  const { label, checked, icon, children, ...tap } = props;
  return (
    <Tap role="checkbox" aria-checked={checked} {...tap}>
      <Row gap="md" style={layout.top}>
        <Glyph
          name={icon ?? (checked ? 'check-box' : 'check-box-outline-blank')}
          size={28}
          tone={tap.disabled ? 'muted' : 'ink'}
        />
        <Stack grow gap="none" style={useStyles().words}>
          <Txt kind="strong">{label}</Txt>
          {children}
        </Stack>
      </Row>
    </Tap>
  );
}

export function ToggleRow({ label, checked, caption, ...tap }: ChoiceProps & { caption: string }) {
  const styles = useStyles();
  return (
    <Tap role="switch" aria-checked={checked} {...tap}>
      <Row gap="md">
        <Stack grow gap="none">
          <Txt kind="strong">{label}</Txt>
          <Txt kind="caption">{caption}</Txt>
        </Stack>
        <View style={[styles.track, checked && styles.trackOn]}>
          <View style={[styles.thumb, checked && styles.thumbOn]} />
        </View>
      </Row>
    </Tap>
  );
}

type FilterProps = {
  label: string;
  /** The name of the choice that filters nothing. */
  all: string;
  choices: readonly { value: string; label: string }[];
  value: string | null;
  onChange: (value: string | null) => void;
};

export function FilterPills({ label, all, choices, value, onChange }: FilterProps) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      <Row role="radiogroup" aria-label={label}>
        {[{ value: null, label: all }, ...choices].map((choice) => {
          const checked = choice.value === value;
          return (
            <Tap
              key={choice.label}
              role="radio"
              aria-checked={checked}
              onPress={() => onChange(choice.value)}
            >
              <View style={[styles.pill, checked && styles.chosen]}>
                <Txt kind="label" tone={checked ? 'onSolid' : 'ink'}>
                  {choice.label}
                </Txt>
              </View>
            </Tap>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const useStyles = themed((palette) => ({
  group: { gap: 6 },
  option: {
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.button,
    backgroundColor: palette.card,
  },
  chosen: { backgroundColor: palette.solid, borderColor: palette.solid },
  words: { paddingTop: 3 },
  strip: { flexGrow: 0 },
  pill: {
    paddingHorizontal: space.card,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: palette.solid,
    borderRadius: radius.pill,
    backgroundColor: palette.card,
  },
  track: {
    width: 48,
    height: 28,
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderWidth: 1.5,
    borderColor: palette.muted,
    borderRadius: radius.pill,
  },
  trackOn: { backgroundColor: palette.solid, borderColor: palette.solid },
  thumb: { width: 18, height: 18, borderRadius: 9, backgroundColor: palette.muted },
  thumbOn: { alignSelf: 'flex-end', backgroundColor: palette.onSolid },
}));
