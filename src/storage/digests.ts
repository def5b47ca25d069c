import * as v from 'valibot';
import { matchDigestSchema, type MatchDigest } from '../domain/digest';

/** No change to one character leaves it the same. */
function checksumOf(text: string) {
  let sum = 0;
  for (let index = 0; index < text.length; index += 1) {
    sum = Math.imul(sum + text.charCodeAt(index), 65_599);
  }
  return sum;
}

const withChecksum = (fields: string) =>
  `{"checksum":${checksumOf(fields)},${fields}`;

/** Nothing else would notice a wrong figure, since lists and Stats read no events. */
export const encodeDigest = (digest: MatchDigest) =>
  withChecksum(JSON.stringify(digest).slice(1));

const storedDigest = v.pipe(
  v.string(),
  v.check(text => text === withChecksum(text.slice(text.indexOf(',') + 1))),
  v.parseJson(),
  matchDigestSchema,
);

/** Undefined for a digest that is missing, damaged or out of date. */
export function decodeDigest(text: unknown) {
  const digest = v.safeParse(storedDigest, text, { abortEarly: true });
  return digest.success ? digest.output : undefined;
}
