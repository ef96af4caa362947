import { View } from 'react-native';
import { radius, size, space } from '@/constants/tokens';
import { themed } from './appearance';
import { Glyph, type GlyphName } from './Glyph';
import { layout } from './layout';
import { Tap, type TapProps } from './Tap';
import { Txt, type Tone } from './Txt';

const TONES = { solid: 'onSolid', outline: 'ink', danger: 'error' } as const;

type ActionProps = TapProps & {
  label: string;
  icon?: GlyphName;
  look?: keyof typeof TONES;
  /** For use inside a card. */
  small?: boolean;
  /** Takes its share of a row. */
  grow?: boolean;
};

export function ActionButton({ label, icon, look = 'solid', small, grow, ...tap }: ActionProps) {
  const styles = useStyles();
  const off = tap.disabled || tap.blocked;
  const tone = off ? 'muted' : TONES[look];
  return (
    <Tap {...tap} style={grow && styles.share}>
      {/* Android passes over a view announced as disabled, but not over its children. */}
      <View style={[styles.face, styles[off ? 'off' : look], small && styles.small]}>
        {icon && <Glyph name={icon} size={20} tone={tone} />}
        <Txt kind="button" tone={tone} centered style={styles.label}>
          {label}
        </Txt>
      </View>
    </Tap>
  );
}

type GlyphProps = TapProps & { label: string; icon: GlyphName; tone?: Tone };

export function GlyphButton({ label, icon, tone, ...tap }: GlyphProps) {
  return (
    <Tap aria-label={label} {...tap} style={layout.centered}>
      <Glyph name={icon} size={24} tone={tap.disabled ? 'border' : tone} />
    </Tap>
  );
}

/** A quiet action with words, for headers and the foot of a card. */
export function TextButton({ label, icon, tone, ...tap }: GlyphProps) {
  const styles = useStyles();
  return (
    <Tap {...tap} style={styles.text}>
      <Glyph name={icon} size={18} tone={tone} />
      <Txt kind="label" tone={tone} style={styles.label}>
        {label}
      </Txt>
    </Tap>
  );
}

const useStyles = themed((palette) => ({
  share: { flexGrow: 1, flexShrink: 1, flexBasis: 'auto' },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: size.action,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    borderWidth: 1.5,
  },
  small: { minHeight: size.touch },
  solid: { backgroundColor: palette.solid, borderColor: palette.solid },
  outline: { borderColor: palette.solid },
  danger: { borderColor: palette.error },
  off: { backgroundColor: palette.hairline, borderColor: palette.hairline },
  label: { flexShrink: 1 },
  text: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xs,
    maxWidth: '100%',
    paddingRight: space.sm,
  },
}));
