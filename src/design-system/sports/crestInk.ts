import Color from 'color';
import memoize from 'lodash/memoize';

/** White where that can be read on a team's colour, and otherwise black. */
export const crestInk = memoize((colour: string) =>
  Color(colour).contrast(Color('white')) >= 4.5 ? '#FFFFFF' : '#000000',
);
