import range from 'lodash/range';
import { LIMITS } from '../domain/limits';

export type NumberClash<Wearer> = {
  number: number;
  holder: Wearer;
  freeNumber?: number;
};

/** Finds whoever already wears the number, and the next free one. */
export function numberClash<Wearer extends { number?: number }>(
  number: number | undefined,
  others: Wearer[],
): NumberClash<Wearer> | undefined {
  const holder = others.find(other => other.number === number);
  if (number === undefined || !holder) {
    return undefined;
  }
  const freeNumber = [
    ...range(number + 1, LIMITS.shirtNumber + 1),
    ...range(number - 1, 0, -1),
  ].find(candidate => others.every(other => other.number !== candidate));
  return { number, holder, freeNumber };
}
