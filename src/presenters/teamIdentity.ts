import { msg, t } from '@lingui/core/macro';
import uniqBy from 'lodash/uniqBy';
import type { Team } from '../domain/team';
import { crestLetters, usualCode } from '../engine/teams/codes';
import { colourOf, TEAM_COLOURS } from '../engine/teams/colours';
import { wordsFor } from '../i18n/phrases';

/** How a team shows on crests and scoreboards. */
export type TeamIdentity = {
  name: string;
  /** For the scoreboard: the short name, or three letters. */
  code: string;
  /** For the crest. */
  initials: string;
  colour: string;
};

/** A team that could not be read still gets a name, so that its matches show. */
export function identityOf(
  team: Pick<Team, 'name' | 'shortName' | 'colour'> = { name: t`Unknown team` },
  code = team.shortName ?? usualCode(team.name),
): TeamIdentity {
  return {
    name: team.name,
    code,
    initials: crestLetters(code),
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
