import { useRef } from 'react';
import type { Command } from '../../engine/match/command';
import { engineContext } from '../../store/context';
import { matchRecord } from '../../store/matches';
import { useBoard } from './boardContext';

/** Long enough for the press that follows a release to arrive first. */
const LINGER_MS = 150;

/**
 * Gives the touch handlers that show a command's line-up on the board while its button
 * is held. Nothing is recorded, and when the finger lifts the tokens are already drawn.
 */
export function usePreview(matchId: string) {
  const { state } = useBoard();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  function release() {
    timer.current = setTimeout(
      () => state.setState({ preview: undefined }),
      LINGER_MS,
    );
  }
  return (command: Command) => ({
    onTouchStart() {
      const record = matchRecord(matchId);
      const outcome = record && command(record, engineContext());
      clearTimeout(timer.current);
      state.setState({ preview: outcome?.ok ? outcome.value : undefined });
    },
    onTouchEnd: release,
    onTouchCancel: release,
  });
}
