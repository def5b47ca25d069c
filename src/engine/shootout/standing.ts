import countBy from 'lodash/countBy';
import type { Side } from '../../domain/eventKinds';
import type { Match, MatchRecord } from '../../domain/match';
import type { Kick, Shootout } from '../../domain/shootout';
import { replay, type Tally } from '../match/replay';

/** A place in the order of kicks. Both sides kick once in a round, which counts from 1. */
export type Turn = { index: number; side: Side; round: number };

/** A kick, with the shoot-out's score after it. */
export type TakenKick = Turn & Kick & { score: Tally };

export type Standing = {
  score: Tally;
  /** The kicks that count: none does after the one that decides it. */
  taken: TakenKick[];
  winner?: Side;
  /** Absent once it is decided, and until it is known who kicks first. */
  next?: Turn;
};

const turnAt = (first: Side, index: number): Turn => ({
  index,
  side: (index % 2 === 0) === (first === 'for') ? 'for' : 'against',
  round: Math.floor(index / 2) + 1,
});

const NONE: Tally = { for: 0, against: 0 };

/** The side that stays ahead even if the other scores with all that it has left. */
function outOfReach(score: Tally, left = NONE): Side | undefined {
  if (score.for > score.against + left.against) {
    return 'for';
  }
  return score.against > score.for + left.for ? 'against' : undefined;
}

export function standingOf(shootout: Shootout): Standing {
  const { first, kicksEach, kicks, totals } = shootout;
  if (totals || !first) {
    const score = totals ?? NONE;
    return { score, taken: [], winner: outOfReach(score) };
  }
  const score = { ...NONE };
  const taken: TakenKick[] = [];
  let left: Tally = { for: kicksEach, against: kicksEach };
  for (const kick of kicks) {
    if (left.for + left.against === 0) {
      // Sudden death.
      left = { for: 1, against: 1 };
    }
    const turn = turnAt(first, taken.length);
    left[turn.side] -= 1;
    score[turn.side] += Number(kick.scored);
    taken.push({ ...turn, ...kick, score: { ...score } });
    const winner = outOfReach(score, left);
    if (winner) {
      return { score, taken, winner };
    }
  }
  return { score, taken, next: turnAt(first, taken.length) };
}

/** The outcome of the next kick that would end the shoot-out, if either would. */
export const decidingOutcome = (shootout: Shootout) =>
  [{ scored: true }, { scored: false }].find(
    kick =>
      standingOf({ ...shootout, kicks: [...shootout.kicks, kick] }).winner,
  );

/** How a match's shoot-out stands, once a kick or the totals have been entered. */
export const penaltiesOf = ({ shootout }: Pick<Match, 'shootout'>) =>
  shootout && (shootout.totals || shootout.kicks.length > 0)
    ? standingOf(shootout)
    : undefined;

export const tookKick = ({ shootout }: Match, personId: string) =>
  Boolean(shootout?.kicks.some(({ playerId }) => playerId === personId));

/** Who may kick, and which of them should wait, since everyone kicks before anyone repeats. */
export function takersOf(record: MatchRecord) {
  const { sentOff } = replay(record);
  const counts = countBy(record.match.shootout?.kicks, 'playerId');
  const kicksBy = (id: string) => counts[id] ?? 0;
  const eligible = record.players
    .map(({ id }) => id)
    .filter(id => !sentOff.includes(id));
  const fewest = Math.min(...eligible.map(kicksBy));
  return { eligible, waiting: eligible.filter(id => kicksBy(id) > fewest) };
}
