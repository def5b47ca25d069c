import { useMemo, useState } from 'react';
import type { MatchDigest } from '../../domain/digest';
import type { MatchFilter } from '../../engine/history/filter';
import {
  hidesSavedMatch,
  listMatches,
  newResult,
} from '../../engine/history/listing';

/** The filtered list, and the match that a tablet shows beside it. */
export function useBrowsing(history: MatchDigest[]) {
  const [filter, setFilter] = useState<MatchFilter>({});
  const [chosenId, choose] = useState<string>();
  const [seen, setSeen] = useState(history);
  const listing = useMemo(() => listMatches(seen, filter), [seen, filter]);
  const { results, live } = listing;
  const shownId = (
    [...live, ...results].find(({ id }) => id === chosenId) ?? results[0]
  )?.id;

  if (seen !== history) {
    setSeen(history);
    // The pane follows its match to wherever it moves, until another is finished.
    choose(newResult(seen, history)?.id ?? shownId);
    // The filter gives way to a match that has just been saved, which would otherwise seem lost.
    if (hidesSavedMatch(filter, seen, history)) {
      setFilter({});
    } else if (
      filter.teamId &&
      !history.some(({ match }) => match.teamId === filter.teamId)
    ) {
      setFilter({ ...filter, teamId: undefined });
    }
  }
  return { listing, filter, setFilter, shownId, choose };
}
