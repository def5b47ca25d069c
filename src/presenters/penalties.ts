import { msg, selectOrdinal, t } from '@lingui/core/macro';
import type { Side } from '../domain/eventKinds';
import type { Match } from '../domain/match';
import type { Kick } from '../domain/shootout';
import type { Tiebreak } from '../engine/match/commands/tiebreak';
import type { People } from '../engine/match/queries/people';
import {
  penaltiesOf,
  type Standing,
  type Turn,
} from '../engine/shootout/standing';
import { wordsFor } from '../i18n/phrases';
import { formatScore } from './figures';

/** "Won 4–3 on penalties", which goes wherever a score does. Undefined without a shoot-out. */
export function penaltiesLine(match: Pick<Match, 'shootout'>) {
  const standing = penaltiesOf(match);
  if (!standing) {
    return undefined;
  }
  const score = formatScore(standing.score);
  if (!standing.winner) {
    return penaltiesScore(match);
  }
  return standing.winner === 'for'
    ? t`Won ${score} on penalties`
    : t`Lost ${score} on penalties`;
}

/** "Penalties 3–4", where there is no room to say who won. */
export function penaltiesScore(match: Pick<Match, 'shootout'>) {
  const standing = penaltiesOf(match);
  const score = standing && formatScore(standing.score);
  return score && t`Penalties ${score}`;
}

/** What ending the match now would make of its shoot-out. */
export function shootoutEnding(match: Match) {
  const standing = penaltiesOf(match);
  if (!standing) {
    return t`No kick has been entered, so it ends without a shoot-out.`;
  }
  return standing.winner
    ? `${penaltiesLine(match)}.`
    : t`The shoot-out is not decided: it stands at ${formatScore(standing.score)}.`;
}

export const tiebreakName = wordsFor<Tiebreak>({
  extraTime: msg`Extra time`,
  penalties: msg`Penalties`,
});

export const turnName = ({ side, round }: Turn) =>
  side === 'for'
    ? selectOrdinal(round, {
        one: 'Our #st kick',
        two: 'Our #nd kick',
        few: 'Our #rd kick',
        other: 'Our #th kick',
      })
    : selectOrdinal(round, {
        one: 'Their #st kick',
        two: 'Their #nd kick',
        few: 'Their #rd kick',
        other: 'Their #th kick',
      });

/** What hangs on a kick that can end the shoot-out. */
export function atStake({ side }: Turn, deciding: Kick | undefined) {
  if (!deciding) {
    return undefined;
  }
  if (side === 'for') {
    return deciding.scored ? t`Score to win` : t`Score to stay in`;
  }
  return deciding.scored ? t`They win if they score` : t`We win if they miss`;
}

export const kickOutcome = (scored: boolean) =>
  scored
    ? t({ message: 'Scored', context: 'a penalty' })
    : t({ message: 'Missed', context: 'a penalty' });

export const kicksFirst = (side: Side) =>
  side === 'for' ? t`We kick first` : t`They kick first`;

export const kickedFirst = ({ taken: [first] }: Standing) =>
  first && (first.side === 'for' ? t`We kicked first` : t`They kicked first`);

/** The kicks in pairs, with our taker if one was named. The last round may have only one. */
export function kickRounds({ taken }: Standing, people: People) {
  const rounds = [...new Set(taken.map(({ round }) => round))];
  return rounds.map(round => {
    const by = (side: Side) =>
      taken.find(kick => kick.round === round && kick.side === side);
    const ours = by('for');
    const taker = people.get(ours?.playerId ?? '');
    return { round, ours, taker, theirs: by('against') };
  });
}
