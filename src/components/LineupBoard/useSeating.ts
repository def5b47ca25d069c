import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import { useState } from 'react';
import type { MatchRecord } from '../../domain/match';
import { phaseOf } from '../../engine/match/queries/reading';
import { replay } from '../../engine/match/replay';
import { cardOf } from '../../presenters/people';
import { usePeople } from '../../store/matchHooks';

/** Who is in each slot and seat. It stays the same object through entries that move nobody. */
export function useSeating(record: MatchRecord) {
  const people = usePeople(record);
  const played = replay(record);
  const seated = (id = '') => ({
    person: people.get(id),
    card: cardOf(played, id),
  });
  const seating = {
    matchId: record.match.id,
    phase: phaseOf(record),
    court: mapValues(played.lineup, seated),
    bench: played.bench.map(seated),
  };
  const [shown, show] = useState(seating);
  if (!isEqual(shown, seating)) {
    show(seating);
  }
  return shown;
}
