import { msg, t } from '@lingui/core/macro';
import uniqBy from 'lodash/uniqBy';
import type { Team } from '../domain/team';
import { colourOf, TEAM_COLOURS } from '../engine/teams/colours';
import { wordsFor } from '../i18n/phrases';

/** How a team shows on crests and scoreboards. */
export type TeamIdentity = {
  name: string;
  /** For the scoreboard: the short name, or three letters. */
  code: string;
  initials: string;
  colour: string;
};

/** A team that could not be read still gets a name, so that its matches show. */
export function identityOf(
  team: Pick<Team, 'name' | 'shortName' | 'colour'> = { name: t`Unknown team` },
): TeamIdentity {
  const [first = [...team.name], second] = team.name
    .split(/[\s\-/.,'"()<>]+/)
    .filter(Boolean)
    .map(word => [...word.toUpperCase()]);
  const letters = (count: number) =>
    (second
      ? [...first.slice(0, count - 1), second[0]]
      : first.slice(0, count)
    ).join('');
  return {
    name: team.name,
    code: team.shortName ?? letters(3),
    initials: letters(2),
    colour: colourOf(team),
  };
}

const colourName = wordsFor<keyof typeof TEAM_COLOURS>({
  red: msg({ message: 'Red', context: 'colour' }),
  orange: msg`Orange`,
  yellow: msg({ message: 'Yellow', context: 'colour' }),
  green: msg`Green`,
  teal: msg`Teal`,
  skyBlue: msg`Sky blue`,
  blue: msg`Blue`,
  violet: msg`Violet`,
  maroon: msg`Maroon`,
  bronze: msg`Bronze`,
  black: msg`Black`,
  white: msg`White`,
});

/** The palette, and after it a colour from outside it that came with an imported team. */
export function colourChoices(current: string) {
  const palette = Object.entries(TEAM_COLOURS).map(([key, hex]) => ({
    name: colourName(key as keyof typeof TEAM_COLOURS),
    hex,
  }));
  return uniqBy(
    [...palette, { name: t`Imported`, hex: current.toUpperCase() }],
    'hex',
  );
}
