import { msg, plural, t } from '@lingui/core/macro';
import type { Player, TeamRecord } from '../domain/team';
import { captainOf } from '../engine/teams/players';
import { dotted, wordsFor } from '../i18n/phrases';

type Foot = NonNullable<Player['foot']>;

export const footName = wordsFor<Foot>({
  L: msg({ message: 'Left', context: 'foot' }),
  R: msg({ message: 'Right', context: 'foot' }),
  B: msg({ message: 'Both', context: 'foot' }),
});

export const footInText = wordsFor<Foot>({
  L: msg`Left foot`,
  R: msg`Right foot`,
  B: msg`Both feet`,
});

export const ageInWords = (years: number) =>
  plural(years, { one: '# year', other: '# years' });

/** "Hugo is injured". */
export const availabilityInText = ({
  name,
  availability,
}: Pick<Player, 'name' | 'availability'>) =>
  ({
    available: t`${name} is available`,
    injured: t`${name} is injured`,
    suspended: t`${name} is suspended`,
    unavailable: t`${name} is unavailable`,
  })[availability];

/** "13 players · Captain Marcos Vidal". */
export function squadLine({ team, players }: TeamRecord) {
  const captain = team.kind === 'own' && captainOf(players);
  return dotted(
    plural(players.length, { one: '# player', other: '# players' }),
    captain && t`Captain ${captain.name}`,
  );
}
