import isEqual from 'fast-deep-equal';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import { useState } from 'react';
import { useLayout } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { leastPlayedId } from '../../engine/match/queries/leastPlayed';
import { phaseOf } from '../../engine/match/queries/reading';
import { figuresOf, replay } from '../../engine/match/replay';
import { cardOf } from '../../presenters/people';
import { usePeople } from '../../store/matchHooks';

/** Who is in each slot and seat. It stays the same object through entries that move nobody. */
export function useSeating(record: MatchRecord) {
  const people = usePeople(record);
  const { isTablet } = useLayout();
  const played = replay(record);
  const phase = phaseOf(record);
  const seated = (id = '') => ({
    person: people.get(id),
    card: cardOf(played, id),
    ...(isTablet && pick(figuresOf(played, id), 'goals', 'fouls')),
  });
  const seating = {
    matchId: record.match.id,
    phase,
    court: mapValues(played.lineup, seated),
    bench: played.bench.map(seated),
    leastPlayed: phase === 'setup' ? undefined : leastPlayedId(record),
  };
  const [shown, show] = useState(seating);
  if (!isEqual(shown, seating)) {
    show(seating);
  }
  return shown;
}
