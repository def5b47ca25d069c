import * as v from 'valibot';
import { asMessage } from './fieldProblems';
import { MINUTE, SECOND } from './time';

/** A phone's number pad has no colon, so any one mark, or none, may part minutes from seconds. */
const MINUTES_AND_SECONDS = /^(\d{1,2})\s*[:.,;'’′-]?\s*([0-5]\d)?["”″]?$/;

function millisecondsIn(text: string) {
  const [, minutes, seconds = 0] = MINUTES_AND_SECONDS.exec(text) ?? [];
  return Number(minutes) * MINUTE + Number(seconds) * SECOND;
}

/** "7:42", "7.42" and "0742" are the same time, and "7" is seven minutes. */
export const typedTime = v.pipe(
  v.string(),
  v.trim(),
  v.regex(MINUTES_AND_SECONDS, asMessage({ code: 'clockShape' })),
  v.transform(millisecondsIn),
);
