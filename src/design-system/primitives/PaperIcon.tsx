import { icons, type IconName } from './icons';

const PAPER_NAMES: Record<string, IconName> = {
  calendar: 'calendar',
  'calendar-blank': 'calendar',
  check: 'check',
  'chevron-left': 'back',
  'chevron-right': 'forward',
  'chevron-up': 'collapse',
  'menu-up': 'collapse',
  'clock-outline': 'clock',
  close: 'close',
  'keyboard-outline': 'keyboard',
  pencil: 'edit',
  'pencil-outline': 'edit',
};

type Props = { name: string; color: string; size: number };

/** Paper and its date picker ask an icon font for these; the bundlers alias it to this file. */
export default function PaperIcon({ name, color, size }: Props) {
  const Glyph = icons[PAPER_NAMES[name] ?? 'expand'];
  return <Glyph color={color} size={size} aria-hidden />;
}
