import partition from 'lodash/partition';
import pick from 'lodash/pick';
import sumBy from 'lodash/sumBy';
import { DIGEST_VERSION, type MatchDigest } from '../../domain/digest';
import type { MatchRecord } from '../../domain/match';
import { identified } from '../guests/identity';
import { withCaches } from '../match/commands/command';
import { foursOf } from '../match/queries/fours';
import { goalTimesOf } from '../match/queries/goalTimes';
import { storedName } from '../match/queries/people';
import { teamLine } from '../match/queries/playerLines';
import { unevenPlayOf } from '../match/queries/unevenPlay';
import { figuresOf, replay, type Replay, type Tally } from '../match/replay';
import { timeOnCourtMs } from '../match/replay/figures';
import { onceEach } from '../onceEach';

const LISTING = ['guestIdentity', 'name', 'number', 'startSlot'] as const;

const asPair = (goals: Tally): [number, number] => [goals.for, goals.against];

function concededBy(personId: string, { spells }: Replay) {
  const inGoal = spells.filter(({ lineup }) => lineup.GK === personId);
  return (
    inGoal.length > 0 && {
      conceded: sumBy(inGoal, ({ goals }) => goals.against),
    }
  );
}

function foursAmong(squadIds: string[], record: MatchRecord) {
  return foursOf(record).flatMap(({ personIds, togetherMs, goals }) => {
    const places = personIds.map(id => squadIds.indexOf(id));
    const hasPlayed = togetherMs + goals.for + goals.against > 0;
    return hasPlayed && !places.includes(-1)
      ? [[togetherMs, ...asPair(goals), ...places]]
      : [];
  }) as MatchDigest['fours'];
}

type Patterns = Pick<MatchDigest, 'fours' | 'uneven' | 'bands' | 'extraTime'>;

/** Only Stats read these, so an entry during play does not work them out. */
function patternsOfPlay(squadIds: string[], record: MatchRecord): Patterns {
  if (record.match.status !== 'finished') {
    return { fours: [], uneven: {}, bands: [] };
  }
  const { bands, extraTime } = goalTimesOf(record);
  return {
    fours: foursAmong(squadIds, record),
    uneven: Object.fromEntries(
      unevenPlayOf(record).map(({ situation, playedMs, goals }) => [
        situation,
        [playedMs, ...asPair(goals)],
      ]),
    ),
    bands: bands.map(asPair),
    ...(extraTime && { extraTime: asPair(extraTime) }),
  };
}

/** Guests count in the totals, and have no line of their own. */
export const digestOf = onceEach((record: MatchRecord): MatchDigest => {
  const played = replay(record);
  const team = teamLine(record);
  const everyone = identified(record.players).map(player => ({
    ...player,
    name: storedName(player),
    figures: figuresOf(played, player.id),
  }));
  const [guests, squad] = partition(everyone, ({ isGuest }) => isGuest);
  return {
    version: DIGEST_VERSION,
    match: withCaches(record).match,
    totals: {
      ...pick(team, 'fouls', 'yellows', 'reds', 'ownGoals', 'unknownGoals'),
      playedMs: team.playedMs,
      guestGoals: sumBy(guests, ({ figures }) => figures.goals),
    },
    squad: squad.map(({ id, playerId = id, figures, ...player }) => ({
      playerId,
      ...pick(player, LISTING),
      appeared: figures.appeared,
      playedMs: timeOnCourtMs(figures, team.playedMs),
      goals: figures.goals,
      assists: figures.assists,
      saves: figures.saves,
      fouls: figures.fouls,
      yellows: figures.yellows,
      reds: figures.reds,
      plusMinus: figures.plusMinus,
      ...concededBy(id, played),
    })),
    ...patternsOfPlay(
      squad.map(({ id }) => id),
      record,
    ),
    guests: guests.map(guest => pick(guest, ...LISTING, 'position')),
  };
});
