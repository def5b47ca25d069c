import range from 'lodash/range';
import { LIMITS } from '../domain/limits';
import { refuse, type Refusal } from './outcome';

type Wearer = { id: string; name: string; number?: number };

/** Names whoever already wears the number, and offers the next free one. */
export function numberClash(
  number: number | undefined,
  others: Wearer[],
  where: string,
): Refusal | undefined {
  const holder = others.find(other => other.number === number);
  if (number === undefined || !holder) {
    return undefined;
  }
  const freeNumber = [
    ...range(number + 1, LIMITS.shirtNumber + 1),
    ...range(number - 1, 0, -1),
  ].find(candidate => others.every(other => other.number !== candidate));
  return refuse(`${holder.name} already wears ${number} ${where}.`, {
    holderId: holder.id,
    freeNumber,
  });
}
