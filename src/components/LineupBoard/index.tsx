import { useLayoutEffect, useState, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { Stack, useLayout } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import type { RunCommand } from '../../engine/match/commands/command';
import { refusalIfSentOff } from '../../engine/match/commands/recording';
import { movePlayer } from '../../engine/match/commands/substitutions';
import type { Place } from '../../engine/match/lineup';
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
  const { width, height } = useLayout();
  const move = useLatestCallback((from: Place, to: Place) =>
    acceptedOrTold(run(movePlayer(from, to))),
  );
  const maySelect = useLatestCallback((personId: string) => {
    const refusal = refusalIfSentOff(record, [personId]);
    return !refusal || acceptedOrTold(refusal);
  });
  const [board] = useState(() => createBoard({ move, maySelect }));
  // When the device turns, the targets are no longer where the drag found them.
  useLayoutEffect(() => board.putDown, [board, width, height]);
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
