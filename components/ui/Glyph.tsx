import createIconSet from '@expo/vector-icons/createIconSet';
import codePoints from '@/assets/icons.json';
import iconFont from '@/assets/icons.ttf';
import { faces } from '@/constants/tokens';
import { usePalette } from './appearance';
import type { Tone } from './Txt';

export type GlyphName = keyof typeof codePoints;

/** The Material Icons that the app uses. To add one, see scripts/build-icons.mjs. */
const Icons = createIconSet(codePoints, faces.icons, iconFont);

type Props = { name: GlyphName; size?: number; tone?: Tone };

/** A decorative icon. The control around it carries the name. */
export function Glyph({ name, size = 22, tone = 'ink' }: Props) {
  return <Icons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
