import pickBy from 'lodash/pickBy';
import without from 'lodash/without';
import * as v from 'valibot';
import type { MatchDigest } from '../../../domain/digest';
import type { Match, MatchPlayer, MatchRecord } from '../../../domain/match';
import { matchRulesSchema, type MatchRules } from '../../../domain/settings';
import type { Player, TeamRecord } from '../../../domain/team';
import {
  dayAsWritten,
  seasonAfterMove,
  seasonOf,
  toDateTime,
  toDay,
} from '../../dates';
import { identified, isSamePerson } from '../../guests/identity';
import { accept, refuse, type Context } from '../../outcome';
import { numberClash } from '../../shirtNumbers';
import { byShirtNumber } from '../../teams/squad';
import { createEvents } from '../events';
import { emptySlots, slotOf, startingLineup, type Lineup } from '../lineup';
import { peopleOf, storedName } from '../queries/people';
import type { Command } from './command';
import { unfitPlayer, withTodaysSquad } from './draftSquad';
import { changeLineup } from './substitutions';

export type MatchDetails = Pick<
  Match,
  | 'opponentId'
  | 'createdOpponent'
  | 'season'
  | 'competition'
  | 'dateTime'
  | 'undated'
  | 'homeAway'
  | 'venue'
  | 'notes'
>;

/** A match with the available players on the bench. It needs an opponent before it is stored. */
export function createDraft(
  { team, players }: TeamRecord,
  rules: MatchRules,
  context: Context,
): MatchRecord {
  const today = new Date(context.now);
  const match: Match = {
    id: context.newId(),
    teamId: team.id,
    opponentId: '',
    season: seasonOf(today),
    dateTime: toDateTime(today),
    undated: true,
    homeAway: 'home',
    status: 'setup',
    currentPeriod: 1,
    clockMs: 0,
    clockRunning: false,
    scoreFor: 0,
    scoreAgainst: 0,
    settingsSnapshot: v.parse(matchRulesSchema, rules),
    leftOut: [],
  };
  return withTodaysSquad(
    { match, players: [], slots: [], events: [], journal: [] },
    players,
    context,
  );
}

/** Touches nothing but the details, in a draft or after the match. A date that is given has been chosen. */
export const editDetails =
  (details: Partial<MatchDetails>): Command =>
  ({ match, ...record }) =>
    accept({
      ...record,
      match: {
        ...match,
        undated: details.dateTime ? undefined : match.undated,
        ...details,
      },
    });

/** Until a date is chosen for it, a draft is for now. */
export function withTodaysDate(match: Match, now: number): Match {
  const dateTime = toDateTime(new Date(now));
  return match.undated
    ? { ...match, dateTime, season: seasonAfterMove(match, dateTime) }
    : match;
}

export const isDatePassed = (
  { undated, dateTime }: Pick<Match, 'undated' | 'dateTime'>,
  now: number,
) => !undated && dayAsWritten(dateTime) < toDay(new Date(now));

export const isDateToCome = ({ dateTime }: Match, now: number) =>
  dayAsWritten(dateTime) > toDay(new Date(now));

/** The rules that a draft would kick off with. Whether cards count as fouls is no part of a format. */
export const rulesAtKickOff = (
  match: Match,
  settings: MatchRules,
): MatchRules =>
  match.ownFormat
    ? { ...match.settingsSnapshot, cardsAsFouls: settings.cardsAsFouls }
    : v.parse(matchRulesSchema, settings);

/** The slots in which these people started an earlier match. */
export const startersAsIn = (
  earlier: MatchDigest,
  players: MatchPlayer[],
): Lineup =>
  Object.fromEntries(
    players.flatMap(listed => {
      const slot = [...earlier.squad, ...earlier.guests].find(then =>
        isSamePerson(then, listed),
      )?.startSlot;
      return slot ? [[slot, listed.id]] : [];
    }),
  );

/**
 * Fills the slots as in an earlier match, with those who are in this one and available.
 * A slot that it cannot fill keeps whoever has been picked for it.
 */
export const copyLineup =
  (earlier: MatchDigest, club: Player[]): Command =>
  (record, context) => {
    const ready = identified(record.players).filter(
      listed => !unfitPlayer(listed, club),
    );
    const copied = startersAsIn(earlier, ready);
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
    const record = withTodaysSquad(draft, squad, context);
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
        ...withTodaysDate(match, context.now),
        undated: undefined,
        status: 'live',
        currentPeriod: at.period,
        clockMs: at.clockMs,
        settingsSnapshot: rulesAtKickOff(match, rules),
      },
      players: seats.map(({ player }) => player),
      events: createEvents(match.id, at, [{ type: 'periodStart' }], context),
    });
  };
