import { isCard, kindOf, sideOf } from '../../../domain/eventKinds';
import type { MatchEvent } from '../../../domain/match';
import { SECOND, type Moment } from '../../../domain/time';
import type { Happening } from '../events';

const SAME_TACKLE_MS = 15 * SECOND;

/** Whether a card is for the foul entered just before it. A kind of foul that names nobody goes by side alone. */
export function isSameTackle(
  previous: MatchEvent | undefined,
  card: Happening & Moment,
) {
  if (!previous || !isCard(card)) {
    return false;
  }
  const { family, side, people } = kindOf(previous);
  return (
    family === 'foul' &&
    side === sideOf(card) &&
    (people.length === 0 || previous.playerId === card.playerId) &&
    previous.period === card.period &&
    Math.abs(card.clockMs - previous.clockMs) <= SAME_TACKLE_MS
  );
}

/** The foul that a recorded card was shown for, if that was entered too. */
export function foulBehind(events: MatchEvent[], card: MatchEvent) {
  const previous = events[events.lastIndexOf(card) - 1];
  return isSameTackle(previous, card) ? previous : undefined;
}
