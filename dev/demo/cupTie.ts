import * as v from 'valibot';
import type { EventType } from '../../src/domain/eventKinds';
import type { MatchRecord } from '../../src/domain/match';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import type { TeamRecord } from '../../src/domain/team';
import { typedTime } from '../../src/domain/typedTime';
import { setClock } from '../../src/engine/match/commands/clock';
import type { Command } from '../../src/engine/match/commands/command';
import {
  endMatch,
  endPeriod,
  startPeriod,
} from '../../src/engine/match/commands/periods';
import { recordEvent } from '../../src/engine/match/commands/recording';
import { kickOff } from '../../src/engine/match/commands/setup';
import { changeLineup } from '../../src/engine/match/commands/substitutions';
import { goOnTo } from '../../src/engine/match/commands/tiebreak';
import type { Context } from '../../src/engine/outcome';
import { setOrder, takeKick } from '../../src/engine/shootout/kicks';
import { afterSteps, wearerOf } from './script';

/** The shirt of the guest whom the tie needs in its draft. */
export const BORROWED = 17;

/** Goalkeeper, defender, wings and pivot, by shirt number. */
const FIRST = [1, 4, 7, 8, 9];
const SECOND = [1, 2, 5, BORROWED, 10];
const THIRD = [1, 3, 6, 8, 11];
const FLYING = [5, 4, 7, BORROWED, 9];

const FULL_LENGTH = Infinity;

/** 3–3 through a flying goalkeeper, 4–4 after extra time, and won 4–3 on penalties. */
export function playCupTie(
  team: TeamRecord,
  draft: MatchRecord,
  context: Context,
) {
  const id = (shirt?: number) => wearerOf(draft, shirt);
  const at = (time: string, ...commands: Command[]) => [
    setClock(v.parse(typedTime, time)),
    ...commands,
  ];
  const event = (type: EventType, shirt?: number, assist?: number) =>
    recordEvent({ type, playerId: id(shirt), secondPlayerId: id(assist) });
  const theirYellow = (oppNumber: number) =>
    recordEvent({ type: 'oppYellow', oppNumber, countsAsFoul: true });
  const scored = (shirt?: number) =>
    takeKick({ scored: true, playerId: id(shirt) });
  const missed = (shirt?: number) =>
    takeKick({ scored: false, playerId: id(shirt) });
  function sendOn(shirts: number[]) {
    const [GK, DEF, LW, RW, PIV] = shirts.map(id);
    return changeLineup({ GK, DEF, LW, RW, PIV });
  }

  const script = [
    [sendOn(FIRST), kickOff(team.players, DEFAULT_SETTINGS)],
    at('1:48', event('save', 1)),
    at('3:26', event('goal', 9, 7)),
    at('4:30', sendOn(SECOND)),
    at('6:05', event('foul', 2)),
    at('7:41', event('oppGoal')),
    at('8:50', sendOn(THIRD)),
    at('10:12', theirYellow(6)),
    at('12:00', sendOn(FIRST)),
    at('14:37', event('save', 1)),
    at('16:20', sendOn(SECOND)),
    at('18:54', event('oppGoal')),
    [endPeriod(FULL_LENGTH), sendOn(FIRST), startPeriod],
    at('2:15', event('oppFoul')),
    at('4:10', sendOn(SECOND)),
    at('5:32', theirYellow(6)),
    at('6:47', event('goal', BORROWED, 10)),
    at('8:25', sendOn(THIRD)),
    at('10:03', event('foul', 3), event('red', 3)),
    at('11:29', event('oppGoal'), sendOn(FIRST)),
    at('13:16', event('save', 1)),
    at('14:40', sendOn(SECOND)),
    at('17:05', event('timeout'), sendOn(FLYING)),
    at('19:21', event('goal', 7, 5), sendOn(FIRST)),
    [goOnTo('extraTime', FULL_LENGTH), startPeriod],
    at('2:30', sendOn(SECOND)),
    at('3:44', event('goal', 10, 2)),
    [endPeriod(FULL_LENGTH), sendOn(FIRST), startPeriod],
    at('1:58', event('save', 1)),
    at('4:09', event('oppGoal')),
    [
      goOnTo('penalties', FULL_LENGTH),
      setOrder({ first: 'for', kicksEach: 5 }),
    ],
    [scored(9), scored()],
    [scored(7), missed()],
    [missed(10), scored()],
    [scored(BORROWED), scored()],
    [scored(4), missed()],
    [endMatch(FULL_LENGTH)],
  ];
  return afterSteps(draft, script.flat(), context);
}
