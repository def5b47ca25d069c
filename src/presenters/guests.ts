import { plural, t } from '@lingui/core/macro';
import type { Match } from '../domain/match';
import type { Player } from '../domain/team';
import type { Guest } from '../engine/guests/roster';
import { withShortNames } from '../engine/match/queries/people';
import { dotted, listInWords } from '../i18n/phrases';
import { numbered } from './people';

export type Labelled<Someone> = Someone & { shortName: string; label: string };

/** "Gael · 15", and "Pablo (2)" for a namesake with no number. */
export const labelled = <Someone extends Guest>(
  guests: Someone[],
): Labelled<Someone>[] =>
  withShortNames(guests).map(guest => {
    const shortName = guest.shortName.replace(` #${guest.number}`, '');
    return {
      ...guest,
      shortName,
      label: dotted(shortName, guest.number?.toString()),
    };
  });

export function onTheBench(people: string[]) {
  const names = listInWords(people);
  return plural(people.length, {
    one: `${names} is on the bench.`,
    other: `${names} are on the bench.`,
  });
}

export const numberChanged = (
  name: string,
  wanted: number,
  given: number | undefined,
) =>
  given
    ? t`${wanted} is taken, so ${name} wears ${given}.`
    : t`${wanted} is taken, so ${name} has no number.`;

export const playerAndGuest = (player: Player, guest: Guest) =>
  t`${numbered(player.number, player.name)} is in the squad, and ${numbered(guest.number, guest.name)} is a guest in this match.`;

/** What joining the squad means for a guest in this match, or that they already have. */
export function joiningNote({ status }: Match, joined: Player | undefined) {
  if (joined) {
    return t`${joined.name} is in the squad, and a guest in this match.`;
  }
  return status === 'setup'
    ? t`Someone added to the squad before kick-off plays this match as a squad player.`
    : t`Someone added to the squad stays a guest in this match and in earlier ones.`;
}
