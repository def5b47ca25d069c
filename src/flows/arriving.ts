import { t } from '@lingui/core/macro';
import { ask } from '../design-system';
import type { MatchRecord } from '../domain/match';
import type { Player } from '../domain/team';
import { guestsLike, turnIntoPlayer } from '../engine/guests/joining';
import type { Offer } from '../engine/guests/offers';
import {
  addSquadPlayer,
  clashInMatch,
  editGuest,
  hasNamesakeIn,
} from '../engine/guests/roster';
import type { RunCommand } from '../engine/match/commands/command';
import { playerAndGuest } from '../presenters/guests';
import { nameInText } from '../presenters/people';
import { refusalText } from '../presenters/refusals';
import { availabilityInText } from '../presenters/teams';
import { acceptedOrTold } from './acceptedOrTold';

const isSomeoneElse = async (record: MatchRecord, { name }: Offer) =>
  !hasNamesakeIn(record, { name }) ||
  ask({
    title: t`${name} is already in this match`,
    message: t`Is this someone else with the same name?`,
    confirm: t`Add anyway`,
  });

const isWanted = async ({ name, availability = 'available' }: Offer) =>
  availability === 'available' ||
  ask({
    title: availabilityInText({ name, availability }),
    message: t`Put them on the bench anyway?`,
    confirm: t`Add anyway`,
  });

/** Whether to add a guest. One who seems to be there already, or should not play, is asked about first. */
export const isWelcome = async (guest: Offer, record: MatchRecord) =>
  Boolean((await isSomeoneElse(record, guest)) && (await isWanted(guest)));

/** Settles who wears a number that is taken. Undefined if the coach backs out. */
async function shirtFor(player: Player, record: MatchRecord, run: RunCommand) {
  const refusal = clashInMatch(record, player.number);
  if (!refusal) {
    return player;
  }
  const { holder, freeNumber: number } = refusal.reason;
  const give = (name: string) =>
    number ? t`Give ${name} ${number}` : t`Give ${name} no number`;
  const answer = await ask({
    title: t`Number ${refusal.reason.number} is taken`,
    message: refusalText(refusal),
    confirm: give(holder.isGuest ? nameInText(holder) : player.name),
    alternative: holder.isGuest ? give(player.name) : undefined,
  });
  if (answer === 'confirm' && holder.isGuest) {
    run(editGuest(holder.id, { ...holder, number }));
    return player;
  }
  return answer && { number };
}

/** Brings a squad player into a match, in place of a guest who turns out to be them. False if the coach backs out. */
export async function bringIn(
  player: Player,
  record: MatchRecord,
  run: RunCommand,
) {
  const [guest] = guestsLike(player, record);
  const answer = await (guest
    ? ask({
        title: t`Are they the same person?`,
        message: `${playerAndGuest(player, guest)} ${t`If they are one, the guest’s place, minutes and events go to the player, and count in the rankings.`}`,
        confirm: t`Same person`,
        alternative: t`Two people`,
      })
    : isSomeoneElse(record, player));
  if (!answer || !(await isWanted(player))) {
    return false;
  }
  if (guest && answer === 'confirm') {
    return acceptedOrTold(run(turnIntoPlayer(guest.id, player)));
  }
  const shirt = await shirtFor(player, record, run);
  return Boolean(shirt && acceptedOrTold(run(addSquadPlayer(player, shirt))));
}
