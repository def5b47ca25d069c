import { isCard, isGoal } from '../../domain/eventKinds';
import type { Match, MatchRecord } from '../../domain/match';
import { isSameMoment } from '../../domain/time';
import { NO_TIME } from '../results/asMatch';
import { fault, type FileRow } from './rows';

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
        (isGoal(event) || isCard(event)) &&
        !event.countsAsFoul &&
        isSameMoment(event, NO_TIME),
    );
  if (match.untimed && !isOnlyAResult()) {
    throw fault(row, 'untimed', { code: 'timedResult' });
  }
}
