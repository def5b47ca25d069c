import countBy from 'lodash/countBy';
import type { Player } from '../../domain/team';
import { withShortNames } from '../match/queries/people';
import { foldText } from '../text';
import type { PlayerTotals } from './totals';

/** Someone who is or was in the squad. No two have the same name, or the same short name. */
export type Member = {
  playerId: string;
  name: string;
  shortName: string;
  number?: number;
  isFormer: boolean;
};

export type Roster = ReadonlyMap<string, Member>;

/** Adds a count to a name that it has been given before, since a namesake can inherit a shirt too. */
function countingRepeats() {
  const uses = new Map<string, number>();
  return (name: string) => {
    const use = (uses.get(foldText(name)) ?? 0) + 1;
    uses.set(foldText(name), use);
    return use > 1 ? `${name} (${use})` : name;
  };
}

/**
 * The squad and its former players, by id. Give it the totals of all of a team's matches,
 * so that nobody's name changes with a filter.
 */
export function rosterOf(everyone: PlayerTotals[], squad: Player[]): Roster {
  const members = withShortNames([
    ...squad.map(({ id, name, number }) => ({
      playerId: id,
      name,
      number,
      isFormer: false,
    })),
    ...everyone.flatMap(({ playerId, name, number, isFormer }) =>
      isFormer ? { playerId, name, number, isFormer } : [],
    ),
  ]);
  const bearers = countBy(members, ({ name }) => foldText(name));
  const [inFull, inShort] = [countingRepeats(), countingRepeats()];
  return new Map(
    members.map(({ name, shortName, ...member }) => {
      const needsShirt = member.number && bearers[foldText(name)] !== 1;
      const names = {
        name: inFull(needsShirt ? `${name} #${member.number}` : name),
        shortName: inShort(shortName),
      };
      return [member.playerId, { ...member, ...names }];
    }),
  );
}
