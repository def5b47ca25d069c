import { t } from '@lingui/core/macro';
import type { MatchRecord } from '../domain/match';
import { withClockPaused } from '../engine/match/commands/clock';
import { replay } from '../engine/match/replay';
import { formatScore } from '../presenters/figures';
import { deviceTime } from '../store/matches';
import { useTeamIdentity } from '../store/teams';
import { askHowToDelete, deleteAndTell } from './deleting';
import { useWayOut } from './useLeaveMatch';

/** Asks, then deletes the match on screen and leaves it. */
export function useDeleteMatch(record: MatchRecord) {
  const leave = useWayOut();
  const opponent = useTeamIdentity(record.match.opponentId);
  return async () => {
    const way = await askHowToDelete({
      title: t`Delete this match?`,
      message: t`The ${formatScore(replay(record).score)} against ${opponent.name} will leave Matches and Stats, with all its events.`,
      confirm: t`Delete match`,
    });
    if (way) {
      leave();
      const paused = withClockPaused(record, deviceTime());
      deleteAndTell([paused], way, t`Match deleted`);
    }
  };
}
