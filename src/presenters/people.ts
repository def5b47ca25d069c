import { t } from '@lingui/core/macro';
import type { CardColour } from '../design-system';
import type { NamedOpponent } from '../engine/match/events';
import type { Person } from '../engine/match/queries/people';
import { figuresOf, type Replay } from '../engine/match/replay';
import { isolated, spokenList } from '../i18n/phrases';

/** A name for running text, where there is no room for the Guest tag. */
export function nameInText(person: Person | undefined) {
  if (!person) {
    return t`Unknown`;
  }
  const name = isolated(person.shortName);
  return person.isGuest ? t`${name} (Guest)` : name;
}

/** "7 Iker", or the name alone. */
export const numbered = (number: number | undefined, name: string) =>
  [number, isolated(name)].join(' ').trim();

/** "7 Pedro", or "No. 7". Undefined for an opponent who was not named. */
export function opponentInText({ oppNumber, oppName }: NamedOpponent) {
  if (oppName) {
    return numbered(oppNumber, oppName);
  }
  return oppNumber === undefined ? undefined : t`No. ${oppNumber}`;
}

export function worstCard({
  yellows,
  reds,
}: Record<'yellows' | 'reds', number>): CardColour | undefined {
  if (reds > 0) {
    return 'red';
  }
  return yellows > 0 ? 'yellow' : undefined;
}

/** The worst card that someone has been shown. */
export const cardOf = (played: Replay, personId?: string) =>
  worstCard(figuresOf(played, personId));

/** All that a token shows, for a screen reader. */
export const spokenPerson = (
  {
    number,
    shortName,
    isGuest,
    captain,
  }: Pick<Person, 'number' | 'shortName' | 'isGuest' | 'captain'>,
  card: CardColour | undefined,
  ...more: (string | false | undefined)[]
) =>
  spokenList(
    numbered(number, shortName),
    isGuest && t`Guest`,
    captain && t`captain`,
    card && (card === 'red' ? t`sent off` : t`booked`),
    ...more,
  );
