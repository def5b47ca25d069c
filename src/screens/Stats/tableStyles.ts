import { makeStyles, size, space } from '../../design-system';
import { MEASURES } from '../../engine/stats/rankings';

/** Each column is as wide as a thumb, since its heading sorts the table. */
export const FIGURES_WIDTH = MEASURES.length * size.touch;

export type TableLayout = {
  /** Too narrow for a name beside the figures: each name has a line of its own. */
  isStacked: boolean;
};

/** What the heading and the rows share, so that their columns line up. */
export const useTableStyles = makeStyles(colors => ({
  line: { flexDirection: 'row' },
  who: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + 2,
    paddingHorizontal: space.sm,
  },
  whoBeside: { flex: 2, minWidth: 0, paddingVertical: space.xs },
  figures: { flexDirection: 'row', alignItems: 'center' },
  figuresBeside: { flex: 3, minWidth: FIGURES_WIDTH },
  sorted: { backgroundColor: colors.actionTint },
}));
