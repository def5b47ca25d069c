import pickBy from 'lodash/pickBy';
import * as v from 'valibot';
import type { MatchDigest } from '../../domain/digest';
import type { Match, MatchPlayer, MatchRecord } from '../../domain/match';
import { matchRulesSchema, type MatchRules } from '../../domain/settings';
import type { Player, TeamRecord } from '../../domain/team';
import { seasonOf, toDateTime } from '../dates';
import { squadFields } from '../guests/roster';
import { accept, refuse, type Context } from '../outcome';
import { byShirtNumber } from '../teams/squad';
import { plural } from '../text';
import { withCaches, type Command } from './command';
import { createEvents } from './events';
import { emptySlots, slotOf, startingLineup, type Lineup } from './lineup';
import { nameInMatch, storedName } from './people';
import { changeLineup } from './substitutions';

export type MatchDetails = Pick<
  Match,
  'opponentId' | 'season' | 'competition' | 'dateTime' | 'homeAway' | 'venue'
>;

const isAvailable = (player: Player) => player.availability === 'available';

const availableBench = (
  squad: Player[],
  matchId: string,
  newId: Context['newId'],
): MatchPlayer[] =>
  byShirtNumber(squad.filter(isAvailable)).map(player => ({
    id: newId(),
    matchId,
    role: 'bench',
    ...squadFields(player),
  }));

/** A match with the available players on the bench. It needs an opponent before it is stored. */
export function createDraft(
  { team, players }: TeamRecord,
  rules: MatchRules,
  { now, newId }: Context,
): MatchRecord {
  const id = newId();
  return withCaches({
    match: {
      id,
      teamId: team.id,
      opponentId: '',
      season: seasonOf(new Date(now)),
      dateTime: toDateTime(new Date(now)),
      homeAway: 'home',
      status: 'setup',
      currentPeriod: 1,
      clockMs: 0,
      clockRunning: false,
      scoreFor: 0,
      scoreAgainst: 0,
      settingsSnapshot: v.parse(matchRulesSchema, rules),
    },
    players: availableBench(players, id, newId),
    slots: [],
    events: [],
    journal: [],
  });
}

/** Gives a draft to another of the coach's teams. Its guests stay. */
export const changeTeam =
  ({ team, players: squad }: TeamRecord): Command =>
  (record, { newId }) => {
    const { match, players } = record;
    if (team.id === match.teamId) {
      return accept(record);
    }
    return accept(
      withCaches({
        ...record,
        match: { ...match, teamId: team.id },
        players: [
          ...availableBench(squad, match.id, newId),
          ...players.filter(({ isGuest }) => isGuest),
        ],
      }),
    );
  };

/** Touches nothing but the details, in a draft or after the match. */
export const editDetails =
  (details: Partial<MatchDetails>): Command =>
  record =>
    accept({ ...record, match: { ...record.match, ...details } });

/** A draft follows the squad: today's names and numbers, and no deleted players. */
export const withTodaysSquad = (record: MatchRecord, squad: Player[]) =>
  withCaches({
    ...record,
    players: record.players.flatMap(listed => {
      const player = squad.find(({ id }) => id === listed.playerId);
      if (player) {
        return { ...listed, ...squadFields(player) };
      }
      return listed.isGuest ? listed : [];
    }),
  });

/**
 * Fills the slots as in an earlier match, with available squad players only.
 * A slot that it cannot fill keeps whoever has been picked for it.
 */
export const copyLineup =
  (earlier: MatchDigest, squad: Player[]): Command =>
  (record, context) => {
    const copied: Lineup = Object.fromEntries(
      earlier.squad.flatMap(({ playerId, startSlot }) => {
        const player = squad.find(({ id }) => id === playerId);
        const listed = record.players.find(each => each.playerId === playerId);
        return startSlot && listed && player && isAvailable(player)
          ? [[startSlot, listed.id]]
          : [];
      }),
    );
    const kept = pickBy(
      startingLineup(record.players),
      id => !slotOf(copied, id),
    );
    return changeLineup({ ...kept, ...copied })(record, context);
  };

function missingStarters(players: MatchPlayer[]) {
  const lineup = startingLineup(players);
  const empty = emptySlots(lineup).length;
  if (empty === 0) {
    return undefined;
  }
  if (lineup.GK) {
    return `Pick ${plural(empty, 'more player')}.`;
  }
  return empty === 1
    ? 'Pick a goalkeeper.'
    : `Pick a goalkeeper and ${plural(empty - 1, 'more player')}.`;
}

/** A change of team, or of a squad player's number, can leave a draft with one number twice. */
function sharedNumber(players: MatchPlayer[]) {
  for (const { number } of players) {
    const wearers = players.filter(each => number && each.number === number);
    if (wearers.length > 1) {
      const [first, second] = wearers.map(({ id }) => nameInMatch(players, id));
      return `${first} and ${second} both wear ${number}.`;
    }
  }
  return undefined;
}

/** What keeps a draft's line-up from kicking off, if anything. */
export const lineupProblem = ({ players }: MatchRecord) =>
  missingStarters(players) ?? sharedNumber(players);

/** Checks the draft against today's squad, and takes the settings snapshot. */
export const kickOff =
  (squad: Player[], rules: MatchRules): Command =>
  (draft, context) => {
    if (draft.match.status !== 'setup') {
      return refuse('This match has already started.');
    }
    const record = withTodaysSquad(draft, squad);
    const problem = lineupProblem(record);
    if (problem) {
      return refuse(problem);
    }
    const { match } = record;
    const seats = byShirtNumber(
      record.players.map(player => ({
        player,
        name: storedName(player),
        number: player.number,
      })),
    );
    const at = { period: 1, clockMs: 0 };
    return accept({
      ...record,
      match: {
        ...match,
        status: 'live',
        currentPeriod: at.period,
        clockMs: at.clockMs,
        settingsSnapshot: v.parse(matchRulesSchema, rules),
      },
      players: seats.map(({ player }) => player),
      events: createEvents(match.id, at, [{ type: 'periodStart' }], context),
    });
  };
