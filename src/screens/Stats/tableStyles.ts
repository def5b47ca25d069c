import { makeStyles, size, space } from '../../design-system';
import type { Measure } from '../../engine/stats/rankings';

export type TableLayout = {
  measures: readonly Measure[];
  sortedBy: Measure;
  /** For the rank and the name. The columns share the rest. */
  nameWidth: number;
};

/** What the heading and the rows share, so that their columns line up. */
export const useTableStyles = makeStyles(colors => ({
  line: { flexDirection: 'row', minHeight: size.touch },
  who: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.xs + 2,
    paddingRight: 2,
  },
  column: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  sorted: { backgroundColor: colors.actionTint },
}));
