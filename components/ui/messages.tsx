import type { ReactNode } from 'react';
import { radius, space } from '@/constants/tokens';
import { counted } from '@/lib/rules/format';
import { themed } from './appearance';
import { ActionButton, TextButton } from './buttons';
import { Glyph, type GlyphName } from './Glyph';
import { layout, Row, Stack } from './layout';
import { Txt } from './Txt';

type CalloutProps = { icon?: GlyphName; problem?: boolean; children: string };

export function Callout({ icon = 'info-outline', problem, children }: CalloutProps) {
  const styles = useStyles();
  const tone = problem ? 'error' : 'ink';
  return (
    <Row role={problem ? 'alert' : undefined} style={styles.callout}>
      <Glyph name={problem ? 'error-outline' : icon} size={18} tone={tone} />
      <Txt kind="caption" tone={tone} style={layout.grow}>
        {children}
      </Txt>
    </Row>
  );
}

export function Unreadable({ count }: { count: number }) {
  return (
    <Callout problem>
      {`${counted(count, 'saved item')} could not be read. The rest are shown, and nothing was deleted.`}
    </Callout>
  );
}

type EmptyProps = { icon: GlyphName; title: string; hint: string; children?: ReactNode };

export function EmptyState({ icon, title, hint, children }: EmptyProps) {
  const styles = useStyles();
  return (
    <Stack style={styles.empty}>
      <Glyph name={icon} size={44} tone="muted" />
      <Txt kind="heading" centered>
        {title}
      </Txt>
      <Txt tone="muted" centered>
        {hint}
      </Txt>
      {children}
    </Stack>
  );
}

export function ReadFailure({ error, retry }: { error: Error; retry: () => void }) {
  return (
    <EmptyState icon="error-outline" title="Could not read your data" hint={error.message}>
      <ActionButton small look="outline" label="Try again" onPress={retry} />
    </EmptyState>
  );
}

/** Shown under input whose automatic save failed. */
export function RetrySave({ retry }: { retry: (() => void) | null }) {
  return (
    retry && <TextButton icon="refresh" tone="error" label="Not saved. Try again" onPress={retry} />
  );
}

const useStyles = themed((palette) => ({
  callout: { padding: 10, borderRadius: radius.field, backgroundColor: palette.hairline },
  empty: { alignItems: 'center', paddingVertical: 32, paddingHorizontal: space.page },
}));
