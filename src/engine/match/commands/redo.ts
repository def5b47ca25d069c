import isEqual from 'lodash/isEqual';
import type { Match, MatchRecord } from '../../../domain/match';
import { accept, refuse } from '../../outcome';
import type { Command } from './command';
import { progressOf } from './journal';

/** A match on either side of one Undo. */
export type Undone = { before: MatchRecord; after: MatchRecord };

const hasSameProgress = (one: MatchRecord, other: MatchRecord) =>
  isEqual(progressOf(one), progressOf(other));

/** Until the next action. If the Undo moved the clock, starting or pausing it is one too. */
export const canRedo = (record: MatchRecord, { before, after }: Undone) =>
  record.journal === after.journal &&
  record.events === after.events &&
  record.players === after.players &&
  (hasSameProgress(before, after) || hasSameProgress(record, after));

/** The fields of the match that the Undo changed, as they were. */
function takenFrom({ before, after }: Undone): Partial<Match> {
  const fields = Object.keys({
    ...before.match,
    ...after.match,
  }) as (keyof Match)[];
  return Object.fromEntries(
    fields
      .filter(field => before.match[field] !== after.match[field])
      .map(field => [field, before.match[field]]),
  );
}

/** Brings back what an Undo took. A clock that it stopped has run on meanwhile. */
export const redo =
  (undone: Undone): Command =>
  record =>
    canRedo(record, undone)
      ? accept({
          ...undone.before,
          match: { ...record.match, ...takenFrom(undone) },
        })
      : refuse({ code: 'nothingToRedo' });
