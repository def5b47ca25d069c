import * as v from 'valibot';
import type { MatchDigest } from '../../domain/digest';
import {
  SLOTS,
  type Match,
  type MatchPlayer,
  type MatchRecord,
} from '../../domain/match';
import { matchRulesSchema, type MatchRules } from '../../domain/settings';
import type { Player, TeamRecord } from '../../domain/team';
import { seasonOf, toDateTime } from '../dates';
import { clashInMatch, squadFields } from '../guests/roster';
import { accept, refuse, type Context } from '../outcome';
import { byShirtNumber } from '../teams/squad';
import { plural } from '../text';
import { withCaches, type Command } from './command';
import { createEvents } from './events';
import { onCourt, startingLineup } from './lineup';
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
  ({ match, players, ...rest }, { newId }) =>
    accept(
      withCaches({
        ...rest,
        match: { ...match, teamId: team.id },
        players: [
          ...availableBench(squad, match.id, newId),
          ...players.filter(({ isGuest }) => isGuest),
        ],
      }),
    );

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

/** Fills the slots as in an earlier match, with available squad players only. */
export const copyLineup =
  (earlier: MatchDigest, squad: Player[]): Command =>
  (record, context) => {
    const lineup = Object.fromEntries(
      earlier.squad.flatMap(({ playerId, startSlot }) => {
        const player = squad.find(({ id }) => id === playerId);
        const listed = record.players.find(each => each.playerId === playerId);
        return startSlot && listed && player && isAvailable(player)
          ? [[startSlot, listed.id]]
          : [];
      }),
    );
    return changeLineup(lineup)(record, context);
  };

function missingStarters(players: MatchPlayer[]) {
  const lineup = startingLineup(players);
  const empty = SLOTS.length - onCourt(lineup).length;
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

function sharedNumber(record: MatchRecord) {
  const wearer = record.players.find(({ id, number }) =>
    record.players.some(
      other => number && other.number === number && other.id !== id,
    ),
  );
  const holderId = clashInMatch(record, wearer?.number, wearer?.id)?.clash
    ?.holderId;
  const [first, second] = [wearer?.id, holderId].map(id =>
    nameInMatch(record.players, id),
  );
  return wearer && `${first} and ${second} both wear ${wearer.number}.`;
}

/** What keeps a draft's line-up from kicking off, if anything. */
export const lineupProblem = (record: MatchRecord) =>
  missingStarters(record.players) ?? sharedNumber(record);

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
