import type { Player, TeamRecord } from '../../domain/team';
import { captainOf } from '../../engine/teams/players';
import { plural } from '../../engine/text';

export const FOOT_LABELS: Record<NonNullable<Player['foot']>, string> = {
  L: 'Left',
  R: 'Right',
  B: 'Both',
};

/** "13 players · Captain Marcos Vidal". */
export function squadLine({ team, players }: TeamRecord) {
  const captain = team.kind === 'own' && captainOf(players);
  const count = plural(players.length, 'player');
  return captain ? `${count} · Captain ${captain.name}` : count;
}
