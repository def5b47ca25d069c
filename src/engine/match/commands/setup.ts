import pickBy from 'lodash/pickBy';
import without from 'lodash/without';
import * as v from 'valibot';
import type { MatchDigest } from '../../../domain/digest';
import type { Match, MatchPlayer, MatchRecord } from '../../../domain/match';
import { matchRulesSchema, type MatchRules } from '../../../domain/settings';
import type { Player, TeamRecord } from '../../../domain/team';
import { seasonOf, toDateTime } from '../../dates';
import { squadFields } from '../../guests/roster';
import { accept, refuse, type Context } from '../../outcome';
import { numberClash } from '../../shirtNumbers';
import { byShirtNumber } from '../../teams/squad';
import { createEvents } from '../events';
import { emptySlots, slotOf, startingLineup, type Lineup } from '../lineup';
import { peopleOf, storedName } from '../queries/people';
import { withCaches, type Command } from './command';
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
  const empty = emptySlots(startingLineup(players));
  return empty.length > 0
    ? refuse({
        code: 'emptySlots',
        goalkeeper: empty.includes('GK'),
        outfield: without(empty, 'GK').length,
      })
    : undefined;
}

/** A change of team, or of a squad player's number, can leave a draft with one number twice. */
function sharedNumber(players: MatchPlayer[]) {
  const people = [...peopleOf(players).values()];
  for (const first of people) {
    const clash = numberClash(first.number, without(people, first));
    if (clash) {
      return refuse({
        code: 'sharedNumber',
        first,
        second: clash.holder,
        number: clash.number,
      });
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
      return refuse({ code: 'alreadyStarted' });
    }
    const record = withTodaysSquad(draft, squad);
    const problem = lineupProblem(record);
    if (problem) {
      return problem;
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
