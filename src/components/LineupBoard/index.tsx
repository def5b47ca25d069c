import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Stack } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import type { RunCommand } from '../../engine/match/commands/command';
import { refusalIfSentOff } from '../../engine/match/commands/recording';
import { movePlayer } from '../../engine/match/commands/substitutions';
import { acceptedOrTold } from '../../flows/acceptedOrTold';
import { BoardContext } from './boardContext';
import { createBoard } from './createBoard';
import { DragLayer } from './DragLayer';

type Props = { record: MatchRecord; run: RunCommand; children: ReactNode };

/**
 * Wraps a whole screen, and lets players be tapped and dragged between the
 * BoardCourt and BoardBench inside it. It serves setup, play and the interval.
 */
export function LineupBoard({ record, run, children }: Props) {
  const latest = useRef({ record, run });
  const [board] = useState(() =>
    createBoard({
      move: (from, to) =>
        acceptedOrTold(latest.current.run(movePlayer(from, to))),
      maySelect: personId => {
        const refusal = refusalIfSentOff(latest.current.record, [personId]);
        return !refusal || acceptedOrTold(refusal);
      },
    }),
  );
  useLayoutEffect(() => {
    latest.current = { record, run };
  });
  // A first tap lapses when anything else is entered, so it cannot cause a change much later.
  useLayoutEffect(() => {
    board.state.setState({ selected: undefined });
  }, [board, record.events, record.players]);

  return (
    <BoardContext value={board}>
      <Stack fill>
        {children}
        <DragLayer />
      </Stack>
    </BoardContext>
  );
}
