import compact from 'lodash/compact';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import type { MatchDigest } from '../../domain/digest';
import type { Match } from '../../domain/match';
import { instantMs } from '../../domain/time';
import { onceEach } from '../onceEach';
import { foldText } from '../text';

/** Each date is read once, and not again whenever another match is saved. */
const kickOffMs = onceEach(({ match }: MatchDigest) =>
  instantMs(match.dateTime),
);

export const newestFirst = (digests: MatchDigest[]) =>
  orderBy(digests, kickOffMs, 'desc');

/** By match id: its new digest, or undefined if it has been deleted. */
export type HistoryChanges = Map<string, MatchDigest | undefined>;

export const withChanges = (history: MatchDigest[], changes: HistoryChanges) =>
  newestFirst([
    ...[...changes.values()].filter(digest => digest !== undefined),
    ...history.filter(({ match }) => !changes.has(match.id)),
  ]);

export const withStatus = (history: MatchDigest[], status: Match['status']) =>
  history.filter(({ match }) => match.status === status);

/** The team's other matches that have kicked off. `history` is newest first. */
export const earlierMatches = (
  history: MatchDigest[],
  { id, teamId }: Pick<Match, 'id' | 'teamId'>,
) =>
  history.filter(
    ({ match }) =>
      match.teamId === teamId && match.id !== id && match.status !== 'setup',
  );

/** The last match that had a line-up, which a result from memory lacks. */
export const lastTimedMatch = (
  history: MatchDigest[],
  coming: Pick<Match, 'id' | 'teamId'>,
) => earlierMatches(history, coming).find(({ match }) => !match.untimed);

/** The seasons or competitions entered so far, each once, most recently used first. */
export const valuesUsed = (
  history: { match: Match }[],
  key: 'season' | 'competition',
) =>
  uniqBy(
    compact([...new Set(history.map(({ match }) => match[key]))]),
    foldText,
  );

/** Text as typed, or its earlier spelling if it has been entered before. */
export const knownSpelling = (typed: string, known: string[]) =>
  known.find(each => foldText(each) === foldText(typed)) ??
  typed.replace(/\s+/g, ' ');
