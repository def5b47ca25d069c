import uniqBy from 'lodash/uniqBy';
import type { MatchDigest } from '../../domain/digest';
import type { MatchRecord } from '../../domain/match';
import type { Player } from '../../domain/team';
import { earlierMatches } from '../history/history';
import { storedName } from '../match/queries/people';
import { guestKey } from './identity';
import type { Guest } from './roster';

/** The team's guests from other matches, latest first, less those here or now in the squad. */
export function earlierGuests(
  history: MatchDigest[],
  { match, players }: MatchRecord,
  squad: Player[],
): Guest[] {
  const known = new Set([
    ...players.map(each => guestKey({ ...each, name: storedName(each) })),
    ...squad.map(guestKey),
  ]);
  const guests = earlierMatches(history, match).flatMap(each => each.guests);
  return uniqBy(guests, guestKey).filter(guest => !known.has(guestKey(guest)));
}
