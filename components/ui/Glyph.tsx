import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { usePalette } from './appearance';
import type { Tone } from './Txt';

export type GlyphName = keyof typeof MaterialIcons.glyphMap;

type Props = { name: GlyphName; size?: number; tone?: Tone };

/** A decorative icon. The control around it carries the name. */
export function Glyph({ name, size = 22, tone = 'ink' }: Props) {
  return <MaterialIcons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
