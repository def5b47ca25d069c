import * as v from 'valibot';
import { typedShirtNumber } from '../../domain/fields';
import { LIMITS } from '../../domain/limits';
import { playerSchema, type Player } from '../../domain/team';
import { accept, refuse } from '../outcome';
import { numberClash } from '../shirtNumbers';
import { birthDateAsTyped, typedBirthDate } from './birthDate';
import type { TeamCommand } from './editing';

export const playerFormSchema = (now: number) =>
  v.object({
    ...v.omit(playerSchema, ['teamId']).entries,
    number: typedShirtNumber,
    birthDate: typedBirthDate(now),
  });

export type TypedPlayer = v.InferInput<ReturnType<typeof playerFormSchema>>;

export const playerAsTyped = (
  player: Partial<Player> & Pick<Player, 'id'>,
): TypedPlayer => ({
  id: player.id,
  name: player.name ?? '',
  number: String(player.number ?? ''),
  position: player.position ?? null,
  foot: player.foot ?? null,
  availability: player.availability ?? 'available',
  captain: player.captain ?? false,
  birthDate: birthDateAsTyped(player.birthDate),
  notes: player.notes ?? '',
  guestIdentity: player.guestIdentity ?? null,
});

const without = (squad: Player[], playerId: string) =>
  squad.filter(({ id }) => id !== playerId);

export const captainOf = (squad: Player[]) =>
  squad.find(({ captain }) => captain);

export function clashInSquad(
  squad: Player[],
  number: number | undefined,
  wearerId: string,
) {
  const clash = numberClash(number, without(squad, wearerId));
  return clash && refuse({ code: 'numberTakenInSquad', ...clash });
}

/** A refusal, if there is no room for one more player. */
export const fullSquad = (squad: Player[]) =>
  squad.length < LIMITS.squad
    ? undefined
    : refuse({ code: 'squadFull', limit: LIMITS.squad });

/** Adds a player, or replaces the one with that id. A new captain takes the flag from the old. */
export const putPlayer =
  (player: Omit<Player, 'teamId'>): TeamCommand =>
  record => {
    const { team, players } = record;
    const squad = new Map(
      players.map(each => [
        each.id,
        player.captain ? { ...each, captain: false } : each,
      ]),
    ).set(player.id, { ...player, teamId: team.id });
    return (
      fullSquad(without(players, player.id)) ??
      clashInSquad(players, player.number, player.id) ??
      accept({ ...record, players: [...squad.values()] })
    );
  };

/** As `putPlayer`, and whoever wears the player's new number takes their old one. */
export const putPlayerSwapping =
  (player: Omit<Player, 'teamId'>): TeamCommand =>
  record => {
    const number = record.players.find(({ id }) => id === player.id)?.number;
    const clash = clashInSquad(record.players, player.number, player.id);
    const players = record.players.map(each =>
      each === clash?.reason.holder ? { ...each, number } : each,
    );
    return putPlayer(player)({ ...record, players });
  };

export const removePlayer =
  (playerId: string): TeamCommand =>
  record =>
    accept({ ...record, players: without(record.players, playerId) });
