import { memo } from 'react';
import { useTheme } from '../themes/theme';
import type { ColorRole } from '../tokens/colors';
import { icons, type IconName } from './icons';

const RIGID = { flexShrink: 0 };

type Props = { name: IconName; size?: number; color?: ColorRole };

/** Decoration only: whatever holds an icon carries the words. */
export const Icon = memo(({ name, size = 20, color = 'text' }: Props) => {
  const Glyph = icons[name];
  const { colors } = useTheme();
  return (
    <Glyph
      size={size}
      color={colors[color]}
      strokeWidth={2.4}
      style={RIGID}
      aria-hidden
    />
  );
});
