import type { CardColour } from '../design-system';
import type { Person } from '../engine/match/people';
import { figuresOf, type Replay } from '../engine/match/replay';

/** The worst card that someone has been shown. */
export function cardOf(
  played: Replay,
  personId?: string,
): CardColour | undefined {
  const { yellows, reds } = figuresOf(played, personId);
  if (reds > 0) {
    return 'red';
  }
  return yellows > 0 ? 'yellow' : undefined;
}

/** All that a token shows, for a screen reader. */
export const spokenPerson = (
  { number, shortName, isGuest, captain }: Person,
  card: CardColour | undefined,
  ...more: (string | false | undefined)[]
) =>
  [
    [number, shortName].join(' ').trim(),
    isGuest && 'Guest',
    captain && 'captain',
    card && (card === 'red' ? 'sent off' : 'booked'),
    ...more,
  ]
    .filter(Boolean)
    .join(', ');
