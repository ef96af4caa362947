import { themed } from '@/components/ui/appearance';
import { ActionButton } from '@/components/ui/buttons';
import { Pill } from '@/components/ui/indicators';
import { layout, Row } from '@/components/ui/layout';
import { Callout } from '@/components/ui/messages';
import { Labelled } from '@/components/ui/panels';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import { radius, space } from '@/constants/tokens';
import { categoryName } from '@/lib/content/categories';
import type { Payload } from '@/lib/schemas/content';
import { copyText } from '@/lib/services/clipboard';
import { toast } from '@/lib/services/toast';

export function AuthorizedUse() {
  return (
    <Callout icon="gpp-maybe">
      For authorized testing only: systems that you own or have written permission to test.
    </Callout>
  );
}

export function PayloadSheet({ payload, onClose }: { payload: Payload; onClose: () => void }) {
  const styles = useStyles();
  async function copy() {
    if (await copyText(payload.text)) toast.done('Copied to the clipboard');
    else toast.failed('The clipboard is unavailable');
  }
  return (
    <Sheet title={payload.title} onClose={onClose}>
      <AuthorizedUse />
      <Row>
        <Pill word={payload.severity} />
        <Txt kind="caption" style={layout.grow}>
          {categoryName(payload.categoryId)}
        </Txt>
      </Row>
      <Labelled label="What it tests">{payload.tests}</Labelled>
      <Txt selectable style={styles.payload}>
        {payload.text}
      </Txt>
      <ActionButton testID="copy" icon="content-copy" label="Copy" onPress={copy} />
      <Labelled label="A vulnerable reply">{payload.vulnerableReply}</Labelled>
      <Labelled label="Mitigation">{payload.mitigation}</Labelled>
    </Sheet>
  );
}

const useStyles = themed((palette) => ({
  payload: {
    padding: space.md,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.field,
    backgroundColor: palette.page,
  },
}));
