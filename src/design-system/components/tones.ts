import mapValues from 'lodash/mapValues';
import { inkFrame, makeStyles, solidShadow } from '../themes/theme';
import type { ColorRole } from '../tokens/colors';
import { radius } from '../tokens/measures';

/** The fills that a button can have, each with the colour of its text. */
export const TONES = {
  /** Green: one to a screen. */
  primary: { fill: 'action', text: 'onAction' },
  plain: { fill: 'card', text: 'text' },
  quiet: { fill: 'inset', text: 'text' },
  danger: { fill: 'danger', text: 'onDanger' },
  slab: { fill: 'slab', text: 'onSlab' },
  signal: { fill: 'signal', text: 'ink' },
  onSlab: { fill: 'actionOnSlab', text: 'ink' },
} satisfies Record<string, { fill: ColorRole; text: ColorRole }>;

export type Tone = keyof typeof TONES;

/** A framed, shadowed block in each tone. */
export const useBlockStyles = makeStyles(colors => ({
  ...mapValues(TONES, ({ fill }) => ({
    ...inkFrame(colors),
    ...solidShadow(colors.shadow),
    borderRadius: radius.control,
    backgroundColor: colors[fill],
  })),
  disabled: {
    ...inkFrame(colors),
    borderColor: colors.hairline,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
}));
