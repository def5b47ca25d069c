import type { Match, MatchRecord } from '../../../domain/match';
import { replay, type Tally } from '../replay';

export type Result = 'win' | 'draw' | 'loss';

/** The score as a list has it, without the match's events. */
export const storedScore = ({ scoreFor, scoreAgainst }: Match): Tally => ({
  for: scoreFor,
  against: scoreAgainst,
});

export function resultOf(score: Tally): Result {
  if (score.for === score.against) {
    return 'draw';
  }
  return score.for > score.against ? 'win' : 'loss';
}

/** Undefined until the match is finished. */
export const finalResult = (record: MatchRecord) =>
  record.match.status === 'finished'
    ? resultOf(replay(record).score)
    : undefined;
