import type { MatchPlayer } from '../../domain/match';
import { storedName } from '../match/queries/people';
import { foldText } from '../text';

/** Two guests called Leo are two people, so the number is part of who they are. */
export const guestKey = ({ name, number }: { name: string; number?: number }) =>
  `${foldText(name)}#${number}`;

/** The same in two matches for a squad player, or for a guest who was added again. */
export const personKey = (player: MatchPlayer) =>
  player.playerId ?? guestKey({ ...player, name: storedName(player) });
