import * as v from 'valibot';
import * as field from '../../domain/fields';
import { EVENT_LABELS } from '../../domain/labels';
import type { MatchPlayer, MatchRecord } from '../../domain/match';
import { playerSchema, type Player } from '../../domain/team';
import { commit, type Command } from '../match/command';
import { inMatchOrder, peopleIn } from '../match/events';
import { nameInMatch, nameInText, peopleOf } from '../match/people';
import { matchMinute } from '../match/time';
import { refuse } from '../outcome';
import { numberClash } from '../shirtNumbers';

export const guestFormSchema = v.object({
  name: field.name,
  number: field.typedShirtNumber,
  position: playerSchema.entries.position,
});

export type Guest = Pick<Player, 'name' | 'number' | 'position'>;

/** Numbers are unique among those in the match; the rest of the squad has no claim. */
export const clashInMatch = (
  { players }: MatchRecord,
  number: number | undefined,
  wearerId?: string,
) =>
  numberClash(
    number,
    [...peopleOf(players).values()]
      .filter(({ id }) => id !== wearerId)
      .map(person => ({ ...person, name: nameInText(person) })),
    'in this match',
  );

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
        fields.isGuest ? 'added guest' : 'added player',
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
      return refuse(`${player.name} is already in this match.`);
    }
    const captain = player.captain && !players.some(each => each.captain);
    return addToBench(squadFields({ ...player, captain }))(record, context);
  };

export const editGuest =
  (guestId: string, guest: Guest): Command =>
  record => {
    if (!record.players.some(({ id, isGuest }) => id === guestId && isGuest)) {
      return refuse('That guest is no longer in this match.');
    }
    const players = record.players.map(player =>
      player.id === guestId ? { ...player, ...guestFields(guest) } : player,
    );
    return (
      clashInMatch(record, guest.number, guestId) ??
      commit(record, { players }, 'guest edit')
    );
  };

/** Takes someone off the match's list, unless the match already depends on them. */
export const removeFromMatch =
  (personId: string): Command =>
  record => {
    const { match, players, events } = record;
    const cannot = `${nameInMatch(players, personId)} cannot be removed`;
    const started = players.some(
      ({ id, startSlot }) => id === personId && startSlot,
    );
    if (started && match.status !== 'setup') {
      return refuse(`${cannot}: they started this match.`);
    }
    const event = inMatchOrder(events).find(each =>
      peopleIn(each).includes(personId),
    );
    if (event) {
      const what = EVENT_LABELS[event.type].toLowerCase();
      const minute = matchMinute(event, match.settingsSnapshot);
      return refuse(`${cannot}: the ${what} at ${minute}′ names them.`);
    }
    const others = players.filter(({ id }) => id !== personId);
    return commit(record, { players: others }, 'removal');
  };
