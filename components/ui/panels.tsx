import type { ReactNode } from 'react';
import { radius, space } from '@/constants/tokens';
import { themed } from './appearance';
import { Glyph, type GlyphName } from './Glyph';
import { Row, Stack } from './layout';
import { Tap, type TapProps } from './Tap';
import { Txt } from './Txt';

type PanelProps = React.ComponentProps<typeof Stack> & { ruled?: boolean; flagged?: boolean };

export function Panel({ ruled, flagged, style, ...rest }: PanelProps) {
  const styles = useStyles();
  return (
    <Stack
      {...rest}
      style={[styles.panel, ruled && styles.ruled, flagged && styles.flagged, style]}
    />
  );
}

type LinkProps = Omit<TapProps, 'children'> & {
  title: string;
  caption?: string | null;
  icon?: GlyphName;
  /** Takes the chevron's place. */
  badge?: ReactNode;
  ruled?: boolean;
  flagged?: boolean;
  children?: ReactNode;
};

/** A card that opens something. */
export function LinkPanel({
  title,
  caption,
  icon,
  badge,
  ruled,
  flagged,
  children,
  style,
  ...tap
}: LinkProps) {
  const styles = useStyles();
  return (
    <Tap {...tap} style={[styles.panel, ruled && styles.ruled, flagged && styles.flagged, style]}>
      <Row gap="md">
        {icon && <Glyph name={icon} size={26} />}
        <Stack grow gap="none">
          <Txt kind="strong">{title}</Txt>
          {caption ? <Txt kind="caption">{caption}</Txt> : null}
          {children}
        </Stack>
        {badge ?? <Glyph name="chevron-right" tone="muted" />}
      </Row>
    </Tap>
  );
}

export function SectionTitle({ children }: { children: string }) {
  const styles = useStyles();
  return (
    <Txt kind="heading" role="heading" aria-level={2} style={styles.section}>
      {children}
    </Txt>
  );
}

/** Small capitals over a passage of text. */
export function Labelled({ label, children }: { label: string; children: string }) {
  return (
    <Stack gap="none">
      <Txt kind="overline">{label}</Txt>
      <Txt>{children}</Txt>
    </Stack>
  );
}

const useStyles = themed((palette) => ({
  panel: {
    padding: space.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  ruled: { borderLeftWidth: 4, borderLeftColor: palette.solid },
  flagged: { borderColor: palette.error, borderLeftWidth: 4 },
  section: { marginTop: space.sm },
}));
