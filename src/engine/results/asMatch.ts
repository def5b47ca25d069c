import groupBy from 'lodash/groupBy';
import pick from 'lodash/pick';
import range from 'lodash/range';
import times from 'lodash/times';
import type { MatchRecord } from '../../domain/match';
import { KICK_OFF_MOMENT } from '../../domain/time';
import { clashInMatch } from '../guests/roster';
import { withCaches } from '../match/commands/command';
import { withPeopleLeftOut } from '../match/commands/draftSquad';
import { createEvents, type Happening } from '../match/events';
import { actionsOf } from '../match/queries/actions';
import { figuresOf, replay } from '../match/replay';
import { accept, type Context, type Outcome } from '../outcome';
import {
  assistsProblem,
  creditsOf,
  goalsWithoutScorers,
  whoPlayed,
  type Credits,
  type Scoresheet,
} from './scoresheet';

/** Events need a moment, so all of a result's share the first. Nothing shows it. */
export const NO_TIME = KICK_OFF_MOMENT;

/** The sheet for a draft from setup, or for a result that has been saved. */
export function scoresheetOf(record: MatchRecord): Scoresheet {
  const played = replay(record);
  return {
    draft: withCaches({
      ...record,
      match: {
        ...record.match,
        status: 'finished',
        currentPeriod: NO_TIME.period,
        untimed: true,
        undated: undefined,
      },
      players: record.players.map(player => ({
        ...player,
        role: 'bench',
        startSlot: undefined,
      })),
      events: [],
    }),
    saved: actionsOf(record).map(action => action.map(({ event }) => event)),
    unticked: [],
    credits: Object.fromEntries(
      record.players.map(({ id }) => [
        id,
        pick(figuresOf(played, id), 'goals', 'assists', 'yellows', 'reds'),
      ]),
    ),
    ownGoals: played.ownGoals,
    stated: played.score,
  };
}

/** Each person's id, once for every one of these that they have. */
const holders = (sheet: Scoresheet, key: keyof Credits) =>
  whoPlayed(sheet).flatMap(({ id }) =>
    times(creditsOf(sheet, id)[key], () => id),
  );

function ourGoals(sheet: Scoresheet): Happening[] {
  const goals: Omit<Happening, 'type'>[] = [
    ...holders(sheet, 'goals').map(playerId => ({ playerId })),
    ...times(goalsWithoutScorers(sheet), () => ({})),
    ...times(sheet.ownGoals, () => ({ ownGoal: true })),
  ];
  // An assist is stored on any goal but its maker's own. With both lists in the same
  // order of people, some turn of one against the other always achieves that.
  const assists = holders(sheet, 'assists');
  const turnedBy = (steps: number) =>
    goals.map((goal, at) => ({
      ...goal,
      type: 'goal' as const,
      secondPlayerId: assists[(at + steps) % goals.length],
    }));
  const steps = range(goals.length).find(each =>
    turnedBy(each).every(
      ({ playerId, secondPlayerId }) =>
        !playerId || playerId !== secondPlayerId,
    ),
  );
  return turnedBy(steps ?? 0);
}

/** One person's cards, as actions: a second yellow and its red are one. */
function cardsOf(sheet: Scoresheet, playerId: string): Happening[][] {
  const { yellows, reds } = creditsOf(sheet, playerId);
  const yellow: Happening = { type: 'yellow', playerId };
  const red: Happening = { type: 'red', playerId };
  return yellows > 1
    ? [[yellow], [yellow, red]]
    : [...times(yellows, () => [yellow]), ...times(reds, () => [red])];
}

const gistOf = (action: Happening[]) =>
  action
    .map(each => [each.type, each.playerId, each.secondPlayerId, each.ownGoal])
    .join();

/** What was saved before keeps its events, so that an edit differs from a backup only where it is one. */
function eventsOf(
  actions: Happening[][],
  { draft, saved }: Scoresheet,
  context: Context,
) {
  const unused = groupBy(saved, gistOf);
  return actions.flatMap(
    action =>
      unused[gistOf(action)]?.shift() ??
      createEvents(draft.match.id, NO_TIME, action, context),
  );
}

/** The finished match that a sheet stands for. */
export function matchFrom(
  sheet: Scoresheet,
  context: Context,
): Outcome<MatchRecord> {
  const players = whoPlayed(sheet);
  const actions: Happening[][] = [
    ...ourGoals(sheet).map(goal => [goal]),
    ...times(sheet.stated.against, (): Happening[] => [{ type: 'oppGoal' }]),
    ...players.flatMap(({ id }) => cardsOf(sheet, id)),
  ];
  const record: MatchRecord = {
    ...withPeopleLeftOut(sheet.draft, sheet.unticked),
    journal: [],
    events: eventsOf(actions, sheet, context),
  };
  return (
    assistsProblem(sheet) ??
    players
      .map(({ id, number }) => clashInMatch(record, number, id))
      .find(Boolean) ??
    accept(withCaches(record))
  );
}
