import * as v from 'valibot';
import * as field from '../../domain/fields';
import type { MatchPlayer, MatchRecord } from '../../domain/match';
import { matchMinute } from '../../domain/periods';
import { playerSchema, type Player } from '../../domain/team';
import { commit, type Command } from '../match/commands/command';
import { inMatchOrder, peopleIn } from '../match/events';
import { peopleOf, personIn } from '../match/queries/people';
import { refuse } from '../outcome';
import { numberClash } from '../shirtNumbers';

export const guestFormSchema = v.object({
  name: field.name,
  number: field.typedShirtNumber,
  position: playerSchema.entries.position,
});

export type Guest = Pick<Player, 'name' | 'number' | 'position'>;

/** Numbers are unique among those in the match; the rest of the squad has no claim. */
export function clashInMatch(
  { players }: MatchRecord,
  number: number | undefined,
  wearerId?: string,
) {
  const others = [...peopleOf(players).values()].filter(
    ({ id }) => id !== wearerId,
  );
  const clash = numberClash(number, others);
  return clash && refuse({ code: 'numberTakenInMatch', ...clash });
}

const guestFields = ({ name, number, position }: Guest) => ({
  guestName: name,
  number,
  position,
  isGuest: true,
});

export const squadFields = (player: Player) => ({
  playerId: player.id,
  nameSnapshot: player.name,
  number: player.number,
  position: player.position,
  captain: player.captain || undefined,
  isGuest: false,
});

const addToBench =
  (fields: Omit<MatchPlayer, 'id' | 'matchId' | 'role'>): Command =>
  (record, { newId }) => {
    const added: MatchPlayer = {
      id: newId(),
      matchId: record.match.id,
      role: 'bench',
      ...fields,
    };
    return (
      clashInMatch(record, fields.number) ??
      commit(
        record,
        { players: [...record.players, added] },
        { code: fields.isGuest ? 'guestAdded' : 'playerAdded' },
      )
    );
  };

export const addGuest = (guest: Guest) => addToBench(guestFields(guest));

/** Brings in a squad player who was left out, or who arrives late. */
export const addSquadPlayer =
  (player: Player): Command =>
  (record, context) => {
    const { players } = record;
    if (players.some(({ playerId }) => playerId === player.id)) {
      return refuse({ code: 'alreadyInMatch', name: player.name });
    }
    const captain = player.captain && !players.some(each => each.captain);
    return addToBench(squadFields({ ...player, captain }))(record, context);
  };

export const editGuest =
  (guestId: string, guest: Guest): Command =>
  record => {
    if (!record.players.some(({ id, isGuest }) => id === guestId && isGuest)) {
      return refuse({ code: 'guestGone' });
    }
    const players = record.players.map(player =>
      player.id === guestId ? { ...player, ...guestFields(guest) } : player,
    );
    return (
      clashInMatch(record, guest.number, guestId) ??
      commit(record, { players }, { code: 'guestEdit' })
    );
  };

/** Takes someone off the match's list, unless the match already depends on them. */
export const removeFromMatch =
  (personId: string): Command =>
  record => {
    const { match, players, events } = record;
    const who = personIn(players, personId);
    const started = players.some(
      ({ id, startSlot }) => id === personId && startSlot,
    );
    if (started && match.status !== 'setup') {
      return refuse({ code: 'startedMatch', who });
    }
    const event = inMatchOrder(events).find(each =>
      peopleIn(each).includes(personId),
    );
    if (event) {
      const minute = matchMinute(event, match);
      return refuse({ code: 'namedInEvent', who, type: event.type, minute });
    }
    const others = players.filter(({ id }) => id !== personId);
    return commit(record, { players: others }, { code: 'removal' });
  };
