import { isChange, isPeriodMarker } from '../../../domain/eventKinds';
import type { MatchRecord } from '../../../domain/match';
import { accept, refuse } from '../../outcome';
import { emptySlots, withStarters } from '../lineup';
import { hasClockRun, phaseOf } from '../queries/reading';
import { replay } from '../replay';
import { commit, withCaches, type Command } from './command';

const UNDER_WAY = refuse({ code: 'alreadyStarted' });

/** The match is live, but its clock has not run and nothing has been entered except changes. */
export const isBeforeKickOff = (record: MatchRecord) =>
  record.match.currentPeriod === 1 &&
  !hasClockRun(record) &&
  phaseOf(record) === 'playing' &&
  record.events.every(event => isChange(event) || isPeriodMarker(event));

export const canMakeStartingFive = (record: MatchRecord) =>
  isBeforeKickOff(record) &&
  record.events.some(isChange) &&
  emptySlots(replay(record).lineup).length === 0;

const startingAsItStands = (record: MatchRecord) => ({
  players: withStarters(record.players, replay(record).lineup),
  events: record.events.filter(isPeriodMarker),
});

/** Those on court start, and the changes that brought them there never happened. */
export const makeStartingFive: Command = record =>
  canMakeStartingFive(record)
    ? commit(record, startingAsItStands(record), { code: 'startingFive' })
    : UNDER_WAY;

/** Makes the match a draft again, with the line-up as it stands. */
export const backToSetup: Command = record =>
  isBeforeKickOff(record)
    ? accept(
        withCaches({
          ...record,
          match: { ...record.match, status: 'setup' },
          players: startingAsItStands(record).players,
          events: [],
          journal: [],
        }),
      )
    : UNDER_WAY;
