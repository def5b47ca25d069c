import countBy from 'lodash/countBy';
import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';
import type { Team, TeamRecord } from '../../domain/team';
import { foldText } from '../text';

export const TEAM_COLOURS = {
  red: '#C7362B',
  orange: '#F07F13',
  yellow: '#FFCF00',
  green: '#0B7A33',
  teal: '#00747A',
  skyBlue: '#6CB8F0',
  blue: '#2456D6',
  violet: '#5B2FD6',
  maroon: '#7D1935',
  bronze: '#8A5A00',
  black: '#141414',
  white: '#FFFFFF',
};

const PALETTE = Object.values(TEAM_COLOURS);

/** A team with no colour of its own always gets the same one, never black or white. */
export function colourOf({ name, colour }: Pick<Team, 'name' | 'colour'>) {
  const total = sumBy([...foldText(name)], letter => letter.charCodeAt(0));
  return colour ?? PALETTE[total % (PALETTE.length - 2)] ?? TEAM_COLOURS.red;
}

/** The colour that a new team starts with, so that crests differ. */
export function leastUsedColour(teams: TeamRecord[]) {
  const uses = countBy(teams, ({ team }) => colourOf(team));
  return minBy(PALETTE, hex => uses[hex] ?? 0);
}
