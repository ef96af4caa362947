import { Glyph, type GlyphName } from '@/components/ui/Glyph';
import { Row } from '@/components/ui/layout';
import { Panel } from '@/components/ui/panels';
import { Txt } from '@/components/ui/Txt';

type Props = { icon: GlyphName; label: string; value: number; testID?: string };

export function FigureTile({ icon, label, value, testID }: Props) {
  return (
    <Panel grow gap="none">
      <Txt kind="overline">{label}</Txt>
      <Row>
        <Glyph name={icon} size={24} />
        <Txt kind="number" testID={testID}>
          {value}
        </Txt>
        <Txt kind="small">{value === 1 ? 'day' : 'days'}</Txt>
      </Row>
    </Panel>
  );
}
