import pick from 'lodash/pick';
import range from 'lodash/range';
import times from 'lodash/times';
import type { MatchRecord } from '../../domain/match';
import { clashInMatch } from '../guests/roster';
import { withCaches } from '../match/commands/command';
import { createEvents, type Happening } from '../match/events';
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
export const NO_TIME = { period: 1, clockMs: 0 };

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
        // Everyone who is not in a result was left out of it.
        leftOut: undefined,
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

/** The finished match that a sheet stands for. */
export function matchFrom(
  sheet: Scoresheet,
  context: Context,
): Outcome<MatchRecord> {
  const { match } = sheet.draft;
  const players = whoPlayed(sheet);
  const actions: Happening[][] = [
    ...ourGoals(sheet).map(goal => [goal]),
    ...times(sheet.stated.against, (): Happening[] => [{ type: 'oppGoal' }]),
    ...players.flatMap(({ id }) => cardsOf(sheet, id)),
  ];
  const record: MatchRecord = {
    ...sheet.draft,
    journal: [],
    players,
    events: actions.flatMap(action =>
      createEvents(match.id, NO_TIME, action, context),
    ),
  };
  return (
    assistsProblem(sheet) ??
    players
      .map(({ id, number }) => clashInMatch(record, number, id))
      .find(Boolean) ??
    accept(withCaches(record))
  );
}
