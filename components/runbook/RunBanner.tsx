import { themed } from '@/components/ui/appearance';
import { Glyph } from '@/components/ui/Glyph';
import { layout, Row } from '@/components/ui/layout';
import { LiveTime } from '@/components/ui/LiveTime';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { space } from '@/constants/tokens';
import { useRunningRun } from '@/lib/hooks/useRuns';
import { useRunBanking, useScreenKeptOn } from '@/lib/hooks/useRunUpkeep';
import { activeMs } from '@/lib/rules/runTime';
import { useRunInFront } from '@/lib/stores/runInFront';

/** Always mounted above the tab bar, so it also tends the running run's clock and the screen. */
export function RunBanner({ onOpen }: { onOpen: (runId: string) => void }) {
  const styles = useStyles();
  const run = useRunningRun().data;
  const inFront = useRunInFront(({ runId }) => runId === run?.id);
  useRunBanking(run);
  useScreenKeptOn(inFront);

  if (!run || inFront) return null;
  return (
    <Tap testID="run-banner" style={styles.banner} onPress={() => onOpen(run.id)}>
      <Row style={[layout.column, styles.inside]}>
        <Glyph name="timer" size={18} tone="onSlab" />
        <Txt kind="label" tone="onSlab" numberOfLines={1} style={layout.grow}>
          {`${run.currentPhase} · ${run.title}`}
        </Txt>
        <LiveTime kind="button" tone="onSlab" ms={(now) => activeMs(run, now)} />
        <Glyph name="chevron-right" size={20} tone="onSlab" />
      </Row>
    </Tap>
  );
}

const useStyles = themed((palette) => ({
  banner: { backgroundColor: palette.slab },
  inside: { paddingLeft: space.page, paddingRight: space.sm },
}));
