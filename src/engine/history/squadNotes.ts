import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';
import type { MatchDigest } from '../../domain/digest';
import type { Match } from '../../domain/match';
import type { Player } from '../../domain/team';
import { dayAsWritten } from '../dates';
import { playerBehind } from '../guests/identity';
import { byShirtNumber } from '../teams/squad';
import { foldText } from '../text';
import { matching } from './filter';
import { earlierMatches } from './history';

/** Many competitions ban a player at the fifth yellow, and some at the third. */
const MANY_YELLOWS = 3;

type Fixture = Pick<
  Match,
  'id' | 'teamId' | 'season' | 'competition' | 'dateTime' | 'undated'
>;

const totalsByPlayer = (
  matches: MatchDigest[],
  figure: 'yellows' | 'reds' | 'playedMs',
) =>
  mapValues(
    groupBy(
      matches.flatMap(({ squad }) => squad),
      'playerId',
    ),
    lines => sumBy(lines, figure),
  );

/** A match that is entered late owes nothing to those played since. */
const matchesUpTo = (history: MatchDigest[], fixture: Fixture) =>
  matching(earlierMatches(history, fixture), {
    to: fixture.undated ? undefined : dayAsWritten(fixture.dateTime),
  });

export type CardWarnings<Member> = {
  sentOff: Member[];
  booked: { player: Member; yellows: number }[];
};

/** Who may be banned: those sent off in the competition's last match, and those with many yellows this season. */
export function cardWarnings<Member extends Player>(
  history: MatchDigest[],
  fixture: Fixture,
  squad: Member[],
): CardWarnings<Member> {
  const earlier = matchesUpTo(history, fixture);
  const competition = foldText(fixture.competition ?? '');
  const last = earlier.find(
    ({ match }) => foldText(match.competition ?? '') === competition,
  );
  const reds = totalsByPlayer(last ? [last] : [], 'reds');
  const yellows = totalsByPlayer(
    matching(earlier, { season: fixture.season }),
    'yellows',
  );
  const players = byShirtNumber(squad);
  return {
    sentOff: players.filter(({ id }) => reds[id]),
    booked: players
      .map(player => ({ player, yellows: yellows[player.id] ?? 0 }))
      .filter(each => each.yellows >= MANY_YELLOWS),
  };
}

/**
 * By player id, the time played in the team's other matches of that day. Undefined if there were none.
 * Someone who was a guest in one has no figure, since a guest's stay in that match's summary.
 */
export function playedThatDayMs(
  history: MatchDigest[],
  fixture: Fixture,
  squad: Player[],
) {
  const day = dayAsWritten(fixture.dateTime);
  const matches = matching(earlierMatches(history, fixture), {
    from: day,
    to: day,
  }).filter(({ match }) => !match.untimed);
  if (matches.length === 0) {
    return undefined;
  }
  const totals = totalsByPlayer(matches, 'playedMs');
  const joined = matches.flatMap(({ guests }) =>
    guests.map(guest => playerBehind(guest, squad)),
  );
  return Object.fromEntries(
    squad
      .filter(player => !joined.includes(player))
      .map(({ id }) => [id, totals[id] ?? 0]),
  );
}
