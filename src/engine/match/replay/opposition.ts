import { cardIn } from '../../../domain/eventKinds';
import { SLOTS, type MatchEvent } from '../../../domain/match';
import { opponentKey } from '../events';
import type { Span } from './figures';
import { SHORT_HANDED_MS } from './gaps';
import type { Obstacle } from './obstacle';

type Cards = { yellows: number; reds: number };

/** What their cards tell of the other team. Their line-up is not recorded. */
export type Opposition = Cards & {
  /** The cards of those who were named, by `opponentKey`. */
  named: Map<string, Cards>;
  /** One for each red on court. They are taken to refill as soon as they may. */
  absences: Required<Span>[];
};

const noCards = (): Cards => ({ yellows: 0, reds: 0 });

export const blankOpposition = (): Opposition => ({
  ...noCards(),
  named: new Map(),
  absences: [],
});

export const cardsOfOpponent = ({ named }: Opposition, key = '') =>
  named.get(key) ?? noCards();

/** The one that has run longest comes first. */
export const absencesAt = ({ absences }: Opposition, playedMs: number) =>
  absences.filter(({ fromMs, toMs }) => fromMs <= playedMs && playedMs < toMs);

export const opponentsOnCourt = (opposition: Opposition, playedMs: number) =>
  SLOTS.length - absencesAt(opposition, playedMs).length;

export function showCardToOpponent(
  opposition: Opposition,
  event: MatchEvent,
  playedMs: number,
): Obstacle | undefined {
  const key = opponentKey(event);
  const own = cardsOfOpponent(opposition, key);
  if (own.reds > 0) {
    return { reason: 'opponentSentOff' };
  }
  const isRed = cardIn(event) === 'red';
  for (const cards of [own, opposition]) {
    cards[isRed ? 'reds' : 'yellows'] += 1;
  }
  if (key) {
    opposition.named.set(key, own);
  }
  if (isRed && !event.onBench) {
    const toMs = playedMs + SHORT_HANDED_MS;
    opposition.absences.push({ fromMs: playedMs, toMs });
  }
  return undefined;
}

export function endLongestAbsence(opposition: Opposition, playedMs: number) {
  const [longest] = absencesAt(opposition, playedMs);
  if (longest) {
    longest.toMs = playedMs;
  }
}
