import pick from 'lodash/pick';
import * as v from 'valibot';
import * as field from '../../domain/fields';
import type { MatchPlayer, MatchRecord } from '../../domain/match';
import { matchMinute } from '../../domain/periods';
import { playerSchema, type Player } from '../../domain/team';
import { commit, type Command } from '../match/commands/command';
import { withKeepersUnmarked } from '../match/commands/flyingGoalkeeper';
import { inMatchOrder, peopleIn } from '../match/events';
import { peopleOf, personIn, storedName } from '../match/queries/people';
import { refuse } from '../outcome';
import { numberClash } from '../shirtNumbers';
import { tookKick } from '../shootout/standing';
import { byShirtNumber } from '../teams/squad';
import {
  haveSameFullName,
  identified,
  identityOfPlayer,
  isSamePerson,
  unusedIdentity,
  type Identity,
} from './identity';

export const guestFormSchema = v.object({
  name: field.name,
  number: field.typedShirtNumber,
  position: playerSchema.entries.position,
});

export type Guest = Pick<
  Player,
  'name' | 'number' | 'position' | 'guestIdentity'
>;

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

const guestFields = ({ name, number, position, guestIdentity }: Guest) => ({
  guestName: name,
  guestIdentity,
  number,
  position,
  isGuest: true,
});

/** A squad player as a match lists them, in their own shirt or another. */
export const squadFields = (
  player: Player,
  { number }: Pick<Player, 'number'> = player,
) => ({
  playerId: player.id,
  nameSnapshot: player.name,
  guestName: undefined,
  guestIdentity: player.guestIdentity,
  number,
  ownNumber: number !== player.number || undefined,
  position: player.position,
  captain: player.captain || undefined,
  isGuest: false,
});

/** The match's guests, with the id that each has in it. */
export const guestsIn = ({
  players,
}: MatchRecord): (Guest & { id: string })[] =>
  identified(players)
    .filter(({ isGuest }) => isGuest)
    .map(guest => ({
      ...pick(guest, 'id', 'number', 'position', 'guestIdentity'),
      name: storedName(guest),
    }));

export const guestIn = (record: MatchRecord, guestId: string | undefined) =>
  guestsIn(record).find(({ id }) => id === guestId);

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

/** Whether someone is on the match's list already, as a squad player or as a guest. */
export const isInMatch = ({ players }: MatchRecord, who: Identity) =>
  identified(players).some(listed => isSamePerson(listed, who));

export const hasNamesakeIn = ({ players }: MatchRecord, who: Guest) =>
  players.some(listed => haveSameFullName({ name: storedName(listed) }, who));

export const addGuest =
  (guest: Guest): Command =>
  (record, context) => {
    const guestIdentity =
      guest.guestIdentity ?? unusedIdentity(guest, identified(record.players));
    return isInMatch(record, { guestIdentity })
      ? refuse({ code: 'alreadyInMatch', name: guest.name })
      : addToBench(guestFields({ ...guest, guestIdentity }))(record, context);
  };

/** A known guest keeps their number if it is free, and otherwise gets one that is. */
export function withFreeNumber(record: MatchRecord, guest: Guest): Guest {
  const clash = clashInMatch(record, guest.number);
  return clash ? { ...guest, number: clash.reason.freeNumber } : guest;
}

/** The squad players who are not in the match, by shirt number. */
export const absentees = (record: MatchRecord, squad: Player[]) =>
  byShirtNumber(
    squad.filter(player => !isInMatch(record, identityOfPlayer(player))),
  );

/** Brings in a squad player who was left out, or who arrives late, in their own shirt or another. */
export const addSquadPlayer =
  (player: Player, shirt?: Pick<Player, 'number'>): Command =>
  (record, context) => {
    if (isInMatch(record, identityOfPlayer(player))) {
      return refuse({ code: 'alreadyInMatch', name: player.name });
    }
    const captain =
      player.captain && !record.players.some(each => each.captain);
    return addToBench(squadFields({ ...player, captain }, shirt))(
      record,
      context,
    );
  };

export const commitGuestEdit = (record: MatchRecord, players: MatchPlayer[]) =>
  commit(
    record,
    { players, events: withKeepersUnmarked({ ...record, players }) },
    { code: 'guestEdit' },
  );

/** The guest stays the same person, unless `guest` says who else they are. */
export const editGuest =
  (guestId: string, guest: Guest): Command =>
  record => {
    const old = guestIn(record, guestId);
    if (!old) {
      return refuse({ code: 'guestGone' });
    }
    const guestIdentity = guest.guestIdentity ?? old.guestIdentity;
    const players = record.players.map(player =>
      player.id === guestId
        ? { ...player, ...guestFields({ ...guest, guestIdentity }) }
        : player,
    );
    return (
      clashInMatch(record, guest.number, guestId) ??
      commitGuestEdit(record, players)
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
    if (tookKick(match, personId)) {
      return refuse({ code: 'tookKick', who });
    }
    const others = players.filter(({ id }) => id !== personId);
    return commit(record, { players: others }, { code: 'removal' });
  };
