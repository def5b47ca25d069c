import type { Player } from '../../domain/team';

/** What a list can say of a player. */
export type Details = Pick<Player, 'name'> &
  Partial<Omit<Player, 'id' | 'teamId'>>;

/** One person, or one line that names nobody, before the list's open questions are settled. */
export type Finding = Details & {
  kind: 'player' | 'staff' | 'other';
  /** The words that it was read from. */
  source: string;
  /** A number that may be a shirt, or only a place in the list. */
  leadingNumber?: number;
  /** A date as it was written. */
  born?: string;
  ignored: string[];
};

export const nobody = (source: string): Finding => ({
  kind: 'other',
  source,
  name: source,
  ignored: [],
});

export const isPlayer = ({ kind }: Pick<Finding, 'kind'>) => kind === 'player';

/** Whether at least half pass, and so at least one. */
export const holdsForMost = <Item>(
  items: Item[],
  passes: (item: Item, index: number, items: Item[]) => unknown,
) => items.length > 0 && items.filter(passes).length * 2 >= items.length;
