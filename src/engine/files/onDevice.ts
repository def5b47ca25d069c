import isObject from 'lodash/isObject';
import type { MatchRecord } from '../../domain/match';
import type { TeamRecord } from '../../domain/team';

export type TeamOrMatch = TeamRecord | MatchRecord;

export type Records = { teams: TeamRecord[]; matches: MatchRecord[] };

export const sortRecords = (records: TeamOrMatch[]): Records => ({
  teams: records.filter(record => 'team' in record),
  matches: records.filter(record => 'match' in record),
});

/** What is stored under each id. Damaged text may be replaced; what could not be read at all may not. */
export type StoredById<Item> = Map<string, Item | 'damaged' | 'unreachable'>;

/** What a device holds. */
export type OnDevice = {
  teams: StoredById<TeamRecord>;
  matches: StoredById<MatchRecord>;
};

export const readable = <Item extends object>(stored: StoredById<Item>) =>
  [...stored.values()].filter((item): item is Item => isObject(item));

/** Deep equality in which an absent field equals an undefined one. */
export const isSame = (one: unknown, other: unknown): boolean =>
  one === other ||
  (isObject(one) &&
    isObject(other) &&
    Object.keys({ ...one, ...other }).every(key =>
      isSame(Reflect.get(one, key), Reflect.get(other, key)),
    ));

const factsOf = ({ match, players, events }: MatchRecord) => [
  { ...match, scoreFor: 0, scoreAgainst: 0 },
  players,
  events,
];

/** Caches and the undo journal make no difference. */
export const isSameMatch = (one: MatchRecord, other: MatchRecord) =>
  isSame(factsOf(one), factsOf(other));
