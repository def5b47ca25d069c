import uniqBy from 'lodash/uniqBy';
import type { MatchDigest } from '../../domain/digest';
import type { MatchRecord } from '../../domain/match';
import type { Player } from '../../domain/team';
import { earlierMatches } from '../match/history';
import { storedName } from '../match/people';
import { foldText } from '../text';
import type { Guest } from './roster';

/** Two guests called Leo are two people, so the number is part of who they are. */
const keyOf = ({ name, number }: Guest) => `${foldText(name)}#${number}`;

/** The team's guests from other matches, latest first, less those here or now in the squad. */
export function earlierGuests(
  history: MatchDigest[],
  { match, players }: MatchRecord,
  squad: Player[],
): Guest[] {
  const known = new Set([
    ...players.map(each => keyOf({ ...each, name: storedName(each) })),
    ...squad.map(keyOf),
  ]);
  const guests = earlierMatches(history, match).flatMap(each => each.guests);
  return uniqBy(guests, keyOf).filter(guest => !known.has(keyOf(guest)));
}
