import { readClock } from '../engine/match/reading';
import { formatClock } from '../engine/match/time';
import { useTicking } from '../store/matchHooks';
import { useSettings } from '../store/settings';

/** The clock's reading, to go inside a Text. */
export function MatchClock({ matchId }: { matchId: string }) {
  const direction = useSettings(settings => settings.clockDirection);
  return useTicking(matchId, (record, now) =>
    formatClock(
      readClock(record, now),
      record.match.settingsSnapshot,
      direction,
    ),
  );
}
