import { momentAt } from '../engine/match/queries/reading';
import { formatClock } from '../presenters/figures';
import { useMatchValue } from '../store/matchHooks';
import { useSettings } from '../store/settings';

/** The clock's reading, to go inside a Text. */
export function MatchClock({ matchId }: { matchId: string }) {
  const direction = useSettings(settings => settings.clockDirection);
  return useMatchValue(matchId, (record, now) =>
    formatClock(momentAt(record, now), record.match, direction),
  );
}
