import countBy from 'lodash/countBy';
import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';
import type { Team, TeamRecord } from '../../domain/team';
import type { Context } from '../outcome';
import { foldText } from '../text';

const TEAM_COLOURS = [
  { name: 'Red', hex: '#C7362B' },
  { name: 'Orange', hex: '#F07F13' },
  { name: 'Yellow', hex: '#FFCF00' },
  { name: 'Green', hex: '#0B7A33' },
  { name: 'Teal', hex: '#00747A' },
  { name: 'Sky blue', hex: '#6CB8F0' },
  { name: 'Blue', hex: '#2456D6' },
  { name: 'Violet', hex: '#5B2FD6' },
  { name: 'Maroon', hex: '#7D1935' },
  { name: 'Bronze', hex: '#8A5A00' },
  { name: 'Black', hex: '#141414' },
  { name: 'White', hex: '#FFFFFF' },
] as const;

/** How a team shows on crests and scoreboards. */
export type TeamIdentity = {
  name: string;
  /** For the scoreboard: the short name, or three letters. */
  code: string;
  initials: string;
  colour: string;
};

/** A team with no colour of its own always gets the same one, never black or white. */
function colourFromName(name: string) {
  const total = sumBy([...foldText(name)], letter => letter.charCodeAt(0));
  return (TEAM_COLOURS[total % (TEAM_COLOURS.length - 2)] ?? TEAM_COLOURS[0])
    .hex;
}

/** A team that could not be read still gets a name, so that its matches show. */
export function identityOf(
  team: Pick<Team, 'name' | 'shortName' | 'colour'> = { name: 'Unknown team' },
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
    colour: team.colour ?? colourFromName(team.name),
  };
}

/** The palette, and after it a colour from outside it that came with an imported team. */
export function colourChoices(current: string) {
  const hex = current.toUpperCase();
  return TEAM_COLOURS.some(colour => colour.hex === hex)
    ? [...TEAM_COLOURS]
    : [...TEAM_COLOURS, { name: 'Imported', hex }];
}

/** The colour that a new team starts with, so that crests differ. */
export function leastUsedColour(teams: TeamRecord[]) {
  const uses = countBy(teams, ({ team }) => identityOf(team).colour);
  return minBy(TEAM_COLOURS, ({ hex }) => uses[hex] ?? 0)?.hex;
}

export function createTeam(
  fields: Pick<Team, 'kind' | 'name' | 'shortName' | 'colour' | 'notes'>,
  { now, newId }: Context,
): TeamRecord {
  const createdAt = new Date(now).toISOString();
  return {
    team: {
      ...fields,
      id: newId(),
      archived: false,
      createdAt,
      updatedAt: createdAt,
    },
    staff: [],
    players: [],
  };
}
