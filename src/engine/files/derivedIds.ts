import { v5 } from 'uuid';

const NAMESPACE = '7b0e6f0c-3f55-4d0b-9a59-52d0c1a6e7b4';
const COUNTER_DIGITS = 6;

/** The same id for the same seed, so that an import that is run again finds what it wrote before. */
export const idFrom = (seed: string) => v5(JSON.stringify(seed), NAMESPACE);

/** A series of such ids, at the cost of one hash. */
export function idsFrom(seed: string) {
  const stem = idFrom(seed).slice(0, -COUNTER_DIGITS);
  let issued = 0;
  return () => stem + String((issued += 1)).padStart(COUNTER_DIGITS, '0');
}
