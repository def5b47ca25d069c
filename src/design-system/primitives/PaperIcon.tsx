import { icons } from './icons';

type Props = { name: string; color: string; size: number };

/** Paper asks an icon font for its inner icons; the bundlers alias that font to this file. */
export default function PaperIcon({ name, color, size }: Props) {
  const glyphs: Partial<Record<string, typeof icons.check>> = icons;
  const Glyph = glyphs[name];
  return Glyph && <Glyph color={color} size={size} aria-hidden />;
}
