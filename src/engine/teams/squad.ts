import sortBy from 'lodash/sortBy';
import { foldText } from '../text';

/** By number, with unnumbered players last and by name. */
export const byShirtNumber = <Wearer extends { name: string; number?: number }>(
  wearers: Wearer[],
) => sortBy(wearers, [({ number }) => number, ({ name }) => foldText(name)]);
