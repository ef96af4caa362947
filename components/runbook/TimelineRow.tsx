import { memo } from 'react';
import { View } from 'react-native';
import { themed } from '@/components/ui/appearance';
import { Glyph, type GlyphName } from '@/components/ui/Glyph';
import { layout, Stack } from '@/components/ui/layout';
import { Txt } from '@/components/ui/Txt';
import { space } from '@/constants/tokens';
import { formatInstant, formatPrecise } from '@/lib/rules/format';
import type { TimelineEntry } from '@/lib/schemas/run';

const ICONS: Record<TimelineEntry['kind'], GlyphName> = {
  state: 'timer',
  phase: 'flag',
  step: 'check-circle',
  note: 'notes',
  log: 'chat-bubble',
  change: 'edit',
};

export const TimelineRow = memo(function TimelineRow({ entry }: { entry: TimelineEntry }) {
  const styles = useStyles();
  const major = entry.kind === 'state' || entry.kind === 'phase';
  return (
    <View style={styles.row}>
      <Stack gap="xs" style={layout.centered}>
        <Glyph name={ICONS[entry.kind]} size={18} />
        <View style={styles.line} />
      </Stack>
      <Stack grow gap="none">
        <Txt kind="caption">{formatPrecise(entry.at)}</Txt>
        <Txt kind={major ? 'strong' : 'body'}>{entry.text}</Txt>
        {entry.enteredAt && (
          <Txt kind="caption">{`Backdated: entered ${formatInstant(entry.enteredAt)}`}</Txt>
        )}
      </Stack>
    </View>
  );
});

const useStyles = themed((palette) => ({
  row: { flexDirection: 'row', gap: space.md },
  line: { flex: 1, width: 1.5, marginBottom: -6, backgroundColor: palette.border },
}));
