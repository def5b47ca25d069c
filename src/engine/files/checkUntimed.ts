import type { EventType } from '../../domain/eventKinds';
import type { Match, MatchRecord } from '../../domain/match';
import { isSameMoment } from '../../domain/time';
import { opponentKey } from '../match/events';
import { NO_TIME } from '../results/asMatch';
import { fault, type FileRow } from './rows';

const IS_IN_THE_FORM: Record<EventType, boolean> = {
  goal: true,
  oppGoal: true,
  yellow: true,
  red: true,
  oppYellow: false,
  oppRed: false,
  foul: false,
  oppFoul: false,
  save: false,
  timeout: false,
  oppTimeout: false,
  sub: false,
  swap: false,
  periodStart: false,
  periodEnd: false,
};

/** Refuses a result that holds more than its form does, since editing it would lose the rest. */
export function checkUntimed(
  row: FileRow<Match>,
  { match, players, events }: MatchRecord,
) {
  const isOnlyAResult = () =>
    match.status === 'finished' &&
    isSameMoment({ ...match, period: match.currentPeriod }, NO_TIME) &&
    !players.some(({ startSlot }) => startSlot) &&
    events.every(
      event =>
        IS_IN_THE_FORM[event.type] &&
        !opponentKey(event) &&
        !event.countsAsFoul &&
        isSameMoment(event, NO_TIME),
    );
  if (match.untimed && !isOnlyAResult()) {
    throw fault(row, 'untimed', { code: 'timedResult' });
  }
}
