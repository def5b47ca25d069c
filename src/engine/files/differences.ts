import differenceBy from 'lodash/differenceBy';
import intersectionBy from 'lodash/intersectionBy';
import max from 'lodash/max';
import omit from 'lodash/omit';
import unionBy from 'lodash/unionBy';
import type { MatchRecord } from '../../domain/match';
import { instantMs } from '../../domain/time';
import { storedScore } from '../match/queries/result';
import { isSame, type TeamOrMatch } from './onDevice';
import { isFields, type Fields } from './rows';

// Records are compared by their shape, so a field that is added to one is found without code here.

export type Difference = {
  /** The list and the row in it, unless it is in the team's or match's own details. */
  list?: string;
  row?: Fields;
  /** With none, only one side has the row. */
  field?: string;
  ours: unknown;
  theirs: unknown;
};

/** The same id in the file and on the device. */
export type Clash<Item = TeamOrMatch> = { theirs: Item; ours: Item };

/** Caches and book-keeping, which no coach has entered. */
const UNSEEN = [
  'slots',
  'journal',
  'scoreFor',
  'scoreAgainst',
  'createdAt',
  'updatedAt',
  'groupId',
  'merges',
  'cutShort',
  'undated',
  'createdOpponent',
  'ownNumber',
  'guestIdentity',
];

const isRows = (value: unknown): value is Fields[] =>
  Array.isArray(value) && value.every(row => isFields(row) && 'id' in row);

function rowDifferences(list: string, ours: Fields[], theirs: Fields[]) {
  const byId = (rows: Fields[]) => new Map(rows.map(row => [row.id, row]));
  const [mine, others] = [byId(ours), byId(theirs)];
  const found = unionBy(ours, theirs, 'id').flatMap((row): Difference[] => {
    const [one, other] = [mine.get(row.id), others.get(row.id)];
    return one && other
      ? fieldDifferences(one, other).map(each => ({ ...each, list, row }))
      : [{ list, row, ours: one, theirs: other }];
  });
  const shared = (rows: Fields[], among: Fields[]) =>
    intersectionBy(rows, among, 'id').map(({ id }) => id);
  // Only among events does the order mean something.
  return list === 'events' &&
    !isSame(shared(ours, theirs), shared(theirs, ours))
    ? [...found, { field: 'order', ours: true, theirs: false }]
    : found;
}

export function fieldDifferences(ours: Fields, theirs: Fields): Difference[] {
  if (isSame(ours, theirs)) {
    return [];
  }
  return Object.keys(omit({ ...ours, ...theirs }, UNSEEN)).flatMap(field => {
    const [one, other] = [ours[field], theirs[field]];
    if (isSame(one ?? false, other ?? false)) {
      return [];
    }
    if (isRows(one) && isRows(other)) {
      return rowDifferences(field, one, other);
    }
    return isFields(one) && isFields(other)
      ? fieldDifferences(one, other)
      : { field, ours: one, theirs: other };
  });
}

/** All that a coach could tell apart, with a match's score first. */
export function differencesIn({ ours, theirs }: Clash): Difference[] {
  const [one, other] = [ours, theirs].map(
    record => 'match' in record && storedScore(record.match),
  );
  return [
    ...(isSame(one, other)
      ? []
      : [{ field: 'score', ours: one, theirs: other }]),
    ...fieldDifferences(ours, theirs),
  ];
}

/** It holds all of the other's events, and has reached a later period or the end. */
function carriesOn(later: MatchRecord, earlier: MatchRecord) {
  const ids = new Set(later.events.map(({ id }) => id));
  return (
    earlier.match.status !== 'finished' &&
    (later.match.status === 'finished' ||
      later.match.currentPeriod > earlier.match.currentPeriod) &&
    earlier.events.every(({ id }) => ids.has(id))
  );
}

/** Undefined where it cannot be known: a correction to a match leaves no time. */
export function newerSide({ ours, theirs }: Clash, exportedAt?: number) {
  if ('match' in ours && 'match' in theirs) {
    const onlyHere = differenceBy(ours.events, theirs.events, 'id');
    const entered = max(onlyHere.map(event => instantMs(event.createdAt)));
    if ((entered ?? 0) > (exportedAt ?? Infinity) || carriesOn(ours, theirs)) {
      return 'ours';
    }
    return carriesOn(theirs, ours) ? 'theirs' : undefined;
  }
  const [mine, other] = [ours, theirs].map(
    record => 'team' in record && instantMs(record.team.updatedAt),
  );
  if (!mine || !other || mine === other) {
    return undefined;
  }
  return mine > other ? 'ours' : 'theirs';
}
